import type { Credentials } from "@minutewell/protocol/account/credentials";

import type { BackendPorts } from "../../port/backendPorts";
import type { Vault } from "../../port/vault";
import type { Company } from "./companyRepository";

export function issueCompanyKey(
  { secrets, vault }: Pick<BackendPorts, "secrets" | "vault">,
  companyId: string,
): Pick<Company, "wrappedKey" | "keyVersion"> {
  return { wrappedKey: vault.wrap(secrets.key(), companyId), keyVersion: 1 };
}

export function unwrapCompanyKey(
  vault: Vault,
  company: Company,
): Credentials["companyKey"] {
  return {
    version: company.keyVersion,
    base64: vault.unwrap(company.wrappedKey, company.id),
  };
}
