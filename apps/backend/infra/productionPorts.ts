import { v7 } from "uuid";

import type { Config } from "../config";
import type { BackendPorts } from "../port/backendPorts";
import { createMasterKeyVault } from "./crypto/masterKeyVault";
import { randomSecrets } from "./crypto/randomSecrets";
import { createPinoLogger } from "./logger";
import { createFolderStore } from "./media/folderStore";
import { createS3Store } from "./media/s3Store";
import { createOpenIdProviders } from "./openId/openIdProviders";
import { createPostgresDatabase } from "./postgres/postgresDatabase";
import { createProviderApis } from "./providerApi/providerApis";
import { createSmtpMailer } from "./smtpMailer";

/** The real adapters. None connects to anything until it is used. */
export function createProductionPorts(config: Config): BackendPorts {
  return {
    clock: { now: Date.now },
    database: createPostgresDatabase(
      config.DATABASE_URL,
      config.DATABASE_POOL_SIZE,
    ),
    identityProviders: createOpenIdProviders(config),
    ids: { next: () => v7() },
    logger: createPinoLogger(config.LOG_LEVEL),
    mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    providerApis: createProviderApis(),
    media: config.S3_URL
      ? createS3Store(config.S3_URL)
      : createFolderStore(config.MEDIA_FOLDER),
    secrets: randomSecrets,
    vault: createMasterKeyVault(config.MASTER_KEY, config.SECOND_MASTER_KEY),
  };
}
