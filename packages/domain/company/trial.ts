import { DAY } from "../time/duration";

export const TRIAL_DAYS = 14;
const WARNING_DAYS = 3;

type Trial = { trialEndsAt: number };

export function hasTrialEnded({ trialEndsAt }: Trial, now: number): boolean {
  return trialEndsAt <= now;
}

/** A day that has begun counts, so this is 0 only once the trial has ended. */
export function trialDaysLeft({ trialEndsAt }: Trial, now: number): number {
  return Math.max(0, Math.ceil((trialEndsAt - now) / DAY));
}

export function isTrialEnding(trial: Trial, now: number): boolean {
  return trialDaysLeft(trial, now) <= WARNING_DAYS;
}
