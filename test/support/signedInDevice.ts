import { SESSION_DOCUMENT, writeIssuedToken } from "../../src/app/account/sessionStorage";
import type { User } from "../../src/domain/account/user";
import { DocumentStorage } from "../../src/storage/DocumentStorage";
import { StoredDocument } from "../../src/storage/StoredDocument";
import type { FakeDevice } from "./FakeDevice";

export const TEST_USER: User = {
  id: "5f0c6d3e-8a41-4c57-9b1e-2d7a4f6c8e01",
  email: "owner@example.com",
  displayName: "Owner",
};

/** Makes the device's next launch start signed in as `user`, with the token `token-<user ID>`. */
export async function storeSession(device: FakeDevice, user = TEST_USER) {
  await writeIssuedToken(device.secrets, { user, token: `token-${user.id}` });
  const document = new StoredDocument(new DocumentStorage(device.values, device.createId), SESSION_DOCUMENT);
  await document.update((stored) => ({ ...stored, user, hasAnsweredSignIn: true }));
}
