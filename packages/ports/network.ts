import type { AxiosRequestConfig } from "axios";

export type Network = {
  /** Calls back when the device gains, loses or switches its connection. */
  onChange(listener: () => void): () => void;
  /** A GET whose body can be read while it is still arriving. */
  stream(
    url: string,
    request: { headers: Record<string, string>; signal: AbortSignal },
  ): Promise<{ ok: boolean; body: ReadableStream<Uint8Array> | null }>;
  /** How axios reaches the server, if not in the platform's own way. */
  transport?: Pick<AxiosRequestConfig, "adapter" | "env">;
};
