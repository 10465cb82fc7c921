import { en as account } from "@/features/account/locales/en";
import { en as address } from "@/features/address/locales/en";
import { en as ageGate } from "@/features/age-gate/locales/en";
import { en as auth } from "@/features/auth/locales/en";
import { en as billing } from "@/features/billing/locales/en";
import { en as centers } from "@/features/centers/locales/en";
import { en as documents } from "@/features/documents/locales/en";
import { en as enrollment } from "@/features/enrollment/locales/en";
import { en as forms } from "@/features/forms/locales/en";
import { en as home } from "@/features/home/locales/en";
import { en as inbox } from "@/features/inbox/locales/en";
import { en as notes } from "@/features/notes/locales/en";
import { en as privacy } from "@/features/privacy/locales/en";
import { en as training } from "@/features/training/locales/en";
import { en as visits } from "@/features/visits/locales/en";
import { en as ui } from "@/shared/components/locales/en";
import { en as common } from "@/shared/i18n/locales/en";

export const en = {
  account,
  address,
  ageGate,
  auth,
  billing,
  centers,
  common,
  documents,
  enrollment,
  forms,
  home,
  inbox,
  notes,
  privacy,
  training,
  ui,
  visits,
};
