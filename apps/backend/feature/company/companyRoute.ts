import {
  handOnAdminEndpoint,
  readTeamEndpoint,
  renameCompanyEndpoint,
} from "@minutewell/protocol/account/companyEndpoints";

import type { Api } from "../../http/api";
import type { CompanyUsecase } from "./companyUsecase";

export function addCompanyRoutes(api: Api, companies: CompanyUsecase): void {
  api.serve(readTeamEndpoint, ({ caller }) =>
    companies.readTeam(caller.companyId),
  );
  api.serve(renameCompanyEndpoint, ({ caller, body }) =>
    companies.rename(caller, body.name),
  );
  api.serve(handOnAdminEndpoint, ({ caller, body }) =>
    companies.handOnAdmin(caller, body.userId),
  );
}
