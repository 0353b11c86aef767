import { devEnvironment } from "./devEnvironment";

Object.assign(process.env, devEnvironment);
await import("@minutewell/backend/admin");
