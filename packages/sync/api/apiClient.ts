import { isRuleCode, RuleError } from "@minutewell/domain/ruleError";
import { SECOND } from "@minutewell/domain/time/duration";
import { ApiError, errorReplySchema } from "@minutewell/protocol/apiError";
import type {
  Endpoint,
  EndpointInput,
  EndpointReply,
} from "@minutewell/protocol/endpoint";
import axios, { type AxiosRequestConfig, type AxiosResponse } from "axios";

const TIMEOUT = 10 * SECOND;

export type ApiConnection = {
  serverUrl: string;
  token?: string;
  /** How axios reaches the server; by default, the platform's own way. */
  transport?: Pick<AxiosRequestConfig, "adapter" | "env">;
};

type CallOptions = { signal?: AbortSignal; timeout?: number };

/** Calls fail with an ApiError, or with a RuleError if the input breaks a rule. */
export type ApiClient = {
  call<Declared extends Endpoint>(
    endpoint: Declared,
    input: EndpointInput<Declared> & CallOptions,
  ): Promise<EndpointReply<Declared>>;
  /** For what is not JSON, such as files. */
  send(request: AxiosRequestConfig): Promise<AxiosResponse>;
};

/** The error in a refusal's body. Any other body came from a proxy or a captive portal. */
export function errorFromReply(
  body: unknown,
  { status, headers }: Partial<AxiosResponse> = {},
): ApiError | RuleError {
  const reply = errorReplySchema.safeParse(body).data ?? {
    code: status === 413 ? "bodyTooLarge" : "unreachable",
    retryAfterSeconds: Number(headers?.["retry-after"]) || undefined,
  };
  return isRuleCode(reply.code)
    ? new RuleError(reply.code)
    : new ApiError(reply.code, reply);
}

export function createApiClient({
  serverUrl,
  token,
  transport,
}: ApiConnection): ApiClient {
  const http = axios.create({
    ...transport,
    baseURL: serverUrl,
    allowAbsoluteUrls: false,
    timeout: TIMEOUT,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    validateStatus: () => true,
  });

  async function send(request: AxiosRequestConfig): Promise<AxiosResponse> {
    // An axios error carries the request's token, so it is not kept as the cause.
    const response = await http.request(request).catch(() => undefined);
    if (response && response.status < 300) return response;
    throw errorFromReply(response?.data, response);
  }

  async function call(
    endpoint: Endpoint,
    input: CallOptions & {
      params?: Record<string, string>;
      query?: unknown;
      body?: unknown;
    },
  ): Promise<unknown> {
    const { params, query, body, ...options } = input;
    const response = await send({
      ...options,
      method: endpoint.method,
      url: endpoint.path.replace(/\{(\w+)\}/g, (_, name: string) =>
        encodeURIComponent(params?.[name] ?? ""),
      ),
      params: query,
      data: body,
    });
    if (!endpoint.reply && response.status === 204) return;
    const reply = endpoint.reply?.safeParse(response.data);
    if (reply?.success) return reply.data;
    throw new ApiError("unreachable", { cause: reply?.error });
  }

  return { call: call as ApiClient["call"], send };
}
