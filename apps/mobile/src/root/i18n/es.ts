import { es as account } from "@/features/account/locales/es";
import { es as address } from "@/features/address/locales/es";
import { es as ageGate } from "@/features/age-gate/locales/es";
import { es as auth } from "@/features/auth/locales/es";
import { es as billing } from "@/features/billing/locales/es";
import { es as centers } from "@/features/centers/locales/es";
import { es as documents } from "@/features/documents/locales/es";
import { es as enrollment } from "@/features/enrollment/locales/es";
import { es as forms } from "@/features/forms/locales/es";
import { es as home } from "@/features/home/locales/es";
import { es as inbox } from "@/features/inbox/locales/es";
import { es as notes } from "@/features/notes/locales/es";
import { es as privacy } from "@/features/privacy/locales/es";
import { es as training } from "@/features/training/locales/es";
import { es as visits } from "@/features/visits/locales/es";
import { es as ui } from "@/shared/components/locales/es";
import { es as common } from "@/shared/i18n/locales/es";

import type { en } from "./en";

export const es: typeof en = {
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
