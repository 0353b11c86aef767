export type Ids = {
  /** A UUID that sorts after the ones before it. */
  next(): string;
};
