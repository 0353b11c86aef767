import { Fragment } from "react";

/** On a phone, a covered list keeps its layout and needs no rest. */
export const RestWhileCovered = Fragment;
