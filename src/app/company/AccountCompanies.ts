import {
  type Company,
  type CompanyDirectory,
  companyDirectorySchema,
  EMPTY_DIRECTORY,
} from "../../domain/company/company";
import type { DocumentStorage } from "../../storage/DocumentStorage";
import { StoredDocument } from "../../storage/StoredDocument";

export function getCompaniesKeyPrefix(userId: string): string {
  return `companies/${userId}/`;
}

/** One account's stored directory. Once closed it ignores updates, so a late response stores nothing. */
export class AccountCompanies {
  readonly directory: StoredDocument<CompanyDirectory>;
  /** Lets a refresh detect that its responses may be older than an update made meanwhile. */
  updateCount = 0;
  isClosed = false;

  constructor(
    readonly userId: string,
    documents: DocumentStorage,
  ) {
    this.directory = new StoredDocument(documents, {
      key: `${getCompaniesKeyPrefix(userId)}directory`,
      schemaVersion: 1,
      schema: companyDirectorySchema,
      initialValue: EMPTY_DIRECTORY,
    });
  }

  update(getChanges: (directory: CompanyDirectory) => Partial<CompanyDirectory>): Promise<void> {
    this.updateCount += 1;
    return this.directory.update((directory) =>
      this.isClosed ? directory : { ...directory, ...getChanges(directory) },
    );
  }

  updateCompany(companyId: string, getChanges: (company: Company) => Partial<Company>): Promise<void> {
    return this.update(({ companies }) => ({
      companies: companies.map((company) =>
        company.id === companyId ? { ...company, ...getChanges(company) } : company,
      ),
    }));
  }

  /** Resolves once no further storage write can happen. */
  close(): Promise<void> {
    this.isClosed = true;
    return this.update(() => ({}));
  }
}
