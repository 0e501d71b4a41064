import { createAccountsApi } from './accounts';
import { createAgencyApi } from './agency';
import { createNoticesApi } from './notices';
import { createPeopleApi } from './people';
import { createUploadsApi } from './uploads';

/** The callable Functions by area. `callFunction(name, input)` rejects with a ServiceError. */
export function createApi(callFunction) {
  return {
    accounts: createAccountsApi(callFunction),
    agency: createAgencyApi(callFunction),
    notices: createNoticesApi(callFunction),
    people: createPeopleApi(callFunction),
    uploads: createUploadsApi(callFunction),
  };
}
