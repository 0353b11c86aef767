import { FlashList } from "@shopify/flash-list";

/** Draws only the rows in and near view. */
export const LongList = FlashList;
