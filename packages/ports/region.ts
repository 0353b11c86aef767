/** How this device writes dates and numbers. */
export type RegionSettings = {
  locale: string;
  timeZone: string;
  /** Null where the locale decides. */
  uses24HourClock: boolean | null;
  /** 0 for Sunday to 6 for Saturday. */
  firstWeekday: number;
  currency: string | null;
};

export type Region = {
  current(): RegionSettings;
};
