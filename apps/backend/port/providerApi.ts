import type {
  CalendarEvent,
  CalendarWindow,
} from "@minutewell/domain/calendar/calendarEvent";
import type { TaskFields } from "@minutewell/domain/taskList/taskRule";
import type { ProviderName } from "@minutewell/protocol/account/credentials";

/** The account at the provider that a sync acts for. */
export type ConnectedAccount = {
  /** Asked before each request. */
  accessToken(): Promise<string>;
  address: string | null;
  timeZone: string;
};

/** `complete` is false if an entry could not be read. */
export type CalendarReading = { events: CalendarEvent[]; complete: boolean };

/** `reference` is null for a task that the user added. */
export type Task = { id: string; done: boolean; reference: string | null };

/** The task keeps `reference`, and opens `url`, which ends in `#reference`. */
type TaskOrigin = { reference: string; url: string };

export type TaskList = {
  read(which: "open" | "all"): Promise<Task[]>;
  find(taskId: string): Promise<Task>;
  /** Returns the task's id. */
  create(fields: TaskFields, origin: TaskOrigin): Promise<string>;
  update(taskId: string, fields: Partial<TaskFields>): Promise<void>;
  remove(taskId: string): Promise<void>;
};

export type TaskLists = {
  read(): Promise<{ id: string; name: string }[]>;
  /** Returns the list's id. */
  create(name: string): Promise<string>;
  open(listId: string): TaskList;
};

/** Every call fails with a ProviderError, and none is retried here. */
export type ProviderApi = {
  scopes: { calendar: string; tasks: string };
  readCalendar(
    account: ConnectedAccount,
    window: CalendarWindow,
  ): Promise<CalendarReading>;
  taskLists(account: ConnectedAccount): TaskLists;
};

export type ProviderApis = Record<ProviderName, ProviderApi>;

/**
 * `denied`: the token does not open this. `gone`: no such list or task.
 * `invalid`: this one request is refused. `unavailable`: try again later.
 */
export type ProviderFault = "denied" | "gone" | "invalid" | "unavailable";

export class ProviderError extends Error {
  readonly code: ProviderFault;
  /** How long the provider asks to be left alone, in milliseconds. */
  readonly retryAfter: number;

  constructor(code: ProviderFault, reason: string, retryAfter = 0) {
    super(reason);
    this.name = "ProviderError";
    this.code = code;
    this.retryAfter = retryAfter;
  }
}

export function isFault(error: unknown, code: ProviderFault): boolean {
  return error instanceof ProviderError && error.code === code;
}
