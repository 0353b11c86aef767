import { hasTrialEnded } from "@minutewell/domain/company/trial";
import { emailSchema, idSchema } from "@minutewell/domain/record/fieldSchemas";
import { z } from "zod";

import { SetupError } from "../../config";
import type { BackendPorts } from "../../port/backendPorts";
import type { Company } from "./companyRepository";
import type { CompanyUsecase } from "./companyUsecase";

const USAGE = `Usage: npm run admin -- <command>

  companies                       List the companies and their trials
  extend-trial <company> <days>   Add 1 to 36500 days; <company> is its id or a member's address
  new-epoch                       After a restore: make every device sync afresh
  rotate-master-key               Wrap every stored secret under MASTER_KEY`;

type Operations = Pick<CompanyUsecase, "extendTrial"> & {
  rewrapSecrets(): Promise<number>;
};

const daysSchema = z.coerce.number().int().min(1).max(36_500);

function formatInstant(instant: number): string {
  return new Date(instant).toISOString().replace(/T(\d\d:\d\d).*/, " $1 UTC");
}

async function listCompanies({
  clock,
  database,
}: BackendPorts): Promise<string> {
  const lines = [["id", "trial ends", "state", "members", "admin", "name"]];
  for (const company of await database.companies.list()) {
    const members = await database.users.listOfCompany(company.id);
    lines.push([
      company.id,
      formatInstant(company.trialEndsAt),
      hasTrialEnded(company, clock.now()) ? "ended" : "active",
      String(members.length),
      members.find(({ id }) => id === company.adminId)?.email ?? "",
      company.name.replace(/\p{Cc}/gu, ""),
    ]);
  }
  const widths = [36, 20, 6, 7, 30, 0];
  return lines
    .map((cells) =>
      cells.map((cell, n) => cell.padEnd(widths[n] ?? 0)).join("  "),
    )
    .join("\n");
}

async function findCompany(
  { database }: BackendPorts,
  name: string,
): Promise<Company> {
  const email = emailSchema.safeParse(name).data;
  const id = email
    ? (await database.users.findByEmail(email))?.companyId
    : idSchema.safeParse(name.toLowerCase()).data;
  const company = id && (await database.companies.find(id));
  if (!company) throw new SetupError(`No company has the id or member ${name}`);
  return company;
}

/** Returns what to print. */
export async function runOperatorCommand(
  ports: BackendPorts,
  { extendTrial, rewrapSecrets }: Operations,
  [command, name, daysText]: string[],
): Promise<string> {
  if (!command || command === "--help") return USAGE;
  if (command === "companies") return listCompanies(ports);
  if (command === "new-epoch" && !name) {
    await ports.database.clocks.renewEpochs();
    return "Every device will sync afresh, and offer to upload its user's missing work";
  }
  if (command === "rotate-master-key" && !name) {
    return `All stored secrets (${await rewrapSecrets()}) are now under MASTER_KEY. Remove SECOND_MASTER_KEY, but keep its value for as long as older backups.`;
  }
  const days = daysSchema.safeParse(daysText).data;
  if (command !== "extend-trial" || !name || !days) throw new SetupError(USAGE);
  const company = await findCompany(ports, name);
  const trialEndsAt = await extendTrial(company.id, days);
  return `The trial of ${company.name} now ends ${formatInstant(trialEndsAt)}`;
}
