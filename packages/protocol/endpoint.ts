import type { z } from "zod";

/** One JSON call. The server's route, the client and the API reference all come from it. */
export type Endpoint = {
  method: "get" | "post" | "put" | "patch" | "delete";
  /** Parameters go in braces: `/meetings/{id}/minutes`. */
  path: string;
  summary: string;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** Without one, the answer is 204. */
  reply?: z.ZodType;
  maxBodyBytes?: number;
};

export function defineEndpoint<Declared extends Endpoint>(
  endpoint: Declared,
): Declared {
  return endpoint;
}

type Part = "params" | "query" | "body";

/** What a client passes. */
export type EndpointInput<Declared extends Endpoint> = {
  [Name in Part & keyof Declared]: z.input<Declared[Name]>;
};

/** The same, once validated. */
export type EndpointRequest<Declared extends Endpoint> = {
  [Name in Part & keyof Declared]: z.output<Declared[Name]>;
};

export type EndpointReply<Declared extends Endpoint> = Declared extends {
  reply: z.ZodType;
}
  ? z.output<Declared["reply"]>
  : z.output<z.ZodVoid>;
