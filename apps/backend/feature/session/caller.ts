/** Who is making a request. */
export type Caller = {
  userId: string;
  companyId: string;
  personId: string;
  sessionId: string;
};
