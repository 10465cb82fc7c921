import type { Adapters } from "@/shared/adapters/adapters";
import type { AgeSignal } from "@/shared/adapters/age-signal";
import type { Biometrics } from "@/shared/adapters/biometrics";
import type { Calendar } from "@/shared/adapters/calendar";
import type { FileSharing } from "@/shared/adapters/file-sharing";
import type { FileUploader } from "@/shared/adapters/file-uploader";

import { createFakeBilling } from "./billing";
import { fakeEncryption } from "./encryption";
import { createFakeFileAdapters } from "./files";
import { createFakeNetwork } from "./network";
import { createFakePushGateway } from "./push-gateway";
import { createFakeSecureStore } from "./secure-store";

function mockFunction<Fn extends (...args: never[]) => unknown>(implementation: Fn) {
  return jest.fn(implementation) as unknown as jest.MockedFunction<Fn>;
}

export function createFakeAdapters() {
  return {
    ageSignal: { getAgeStatus: mockFunction<AgeSignal["getAgeStatus"]>(async () => "unknown") },
    appSwitcher: {
      hideContent: jest.fn(async () => undefined),
      showContent: jest.fn(async () => undefined),
    },
    billing: createFakeBilling(),
    biometrics: { authenticate: mockFunction<Biometrics["authenticate"]>(async () => "confirmed") },
    calendar: { addEvent: mockFunction<Calendar["addEvent"]>(async () => "saved") },
    encryption: fakeEncryption,
    ...createFakeFileAdapters(),
    fileSharing: { share: mockFunction<FileSharing["share"]>(async () => undefined) },
    fileUploader: {
      upload: mockFunction<FileUploader["upload"]>(async () => ({ status: 201, body: "{}" })),
    },
    network: createFakeNetwork(),
    pushGateway: createFakePushGateway(),
    secureStore: createFakeSecureStore(),
  } satisfies Adapters;
}

export type FakeAdapters = ReturnType<typeof createFakeAdapters>;
