import { baseApi as api } from "./base-api";
export const addTagTypes = [
  "me",
  "auth",
  "payments",
  "home",
  "accounts",
  "push",
  "notifications",
  "preferences",
  "appointments",
  "autopay",
  "fees",
  "paymentMethods",
  "centers",
  "documents",
  "enrollment",
  "forms",
  "notes",
  "privacy",
  "profile",
  "training",
] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: (build) => ({
      getMe: build.query<GetMeApiResponse, GetMeApiArg>({
        query: () => ({ url: `/me` }),
        providesTags: ["me"],
      }),
      setLanguage: build.mutation<SetLanguageApiResponse, SetLanguageApiArg>({
        query: (queryArg) => ({
          url: `/me/language`,
          method: "PUT",
          body: queryArg.languageChange,
        }),
        invalidatesTags: ["me"],
      }),
      changePassword: build.mutation<ChangePasswordApiResponse, ChangePasswordApiArg>({
        query: (queryArg) => ({
          url: `/me/password`,
          method: "PUT",
          body: queryArg.passwordChange,
        }),
        invalidatesTags: ["me"],
      }),
      changeContact: build.mutation<ChangeContactApiResponse, ChangeContactApiArg>({
        query: (queryArg) => ({ url: `/me/contact`, method: "PUT", body: queryArg.contactProof }),
        invalidatesTags: ["me"],
      }),
      signInWithPassword: build.mutation<SignInWithPasswordApiResponse, SignInWithPasswordApiArg>({
        query: (queryArg) => ({
          url: `/auth/password`,
          method: "POST",
          body: queryArg.passwordSignIn,
        }),
        invalidatesTags: ["auth"],
      }),
      requestCode: build.mutation<RequestCodeApiResponse, RequestCodeApiArg>({
        query: (queryArg) => ({
          url: `/auth/code/request`,
          method: "POST",
          body: queryArg.contact,
        }),
        invalidatesTags: ["auth"],
      }),
      verifyCode: build.mutation<VerifyCodeApiResponse, VerifyCodeApiArg>({
        query: (queryArg) => ({
          url: `/auth/code/verify`,
          method: "POST",
          body: queryArg.codeSignIn,
        }),
        invalidatesTags: ["auth"],
      }),
      reauthenticate: build.mutation<ReauthenticateApiResponse, ReauthenticateApiArg>({
        query: (queryArg) => ({ url: `/auth/reauthenticate`, method: "POST", body: queryArg.body }),
        invalidatesTags: ["auth"],
      }),
      signOut: build.mutation<SignOutApiResponse, SignOutApiArg>({
        query: () => ({ url: `/auth/sign-out`, method: "POST" }),
        invalidatesTags: ["auth"],
      }),
      listPayments: build.query<ListPaymentsApiResponse, ListPaymentsApiArg>({
        query: (queryArg) => ({
          url: `/payments`,
          params: {
            accountId: queryArg.accountId,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["payments"],
      }),
      createPayment: build.mutation<CreatePaymentApiResponse, CreatePaymentApiArg>({
        query: (queryArg) => ({
          url: `/payments`,
          method: "POST",
          body: queryArg.paymentCreate,
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["payments"],
      }),
      getPayment: build.query<GetPaymentApiResponse, GetPaymentApiArg>({
        query: (queryArg) => ({
          url: `/payments/${encodeURIComponent(String(queryArg.paymentId))}`,
        }),
        providesTags: ["payments"],
      }),
      downloadReceipt: build.query<DownloadReceiptApiResponse, DownloadReceiptApiArg>({
        query: (queryArg) => ({
          url: `/payments/${encodeURIComponent(String(queryArg.paymentId))}/receipt`,
        }),
        providesTags: ["payments"],
      }),
      getHome: build.query<GetHomeApiResponse, GetHomeApiArg>({
        query: () => ({ url: `/home` }),
        providesTags: ["home"],
      }),
      linkAccount: build.mutation<LinkAccountApiResponse, LinkAccountApiArg>({
        query: (queryArg) => ({
          url: `/accounts/link`,
          method: "POST",
          body: queryArg.accountLink,
        }),
        invalidatesTags: ["accounts"],
      }),
      listAccounts: build.query<ListAccountsApiResponse, ListAccountsApiArg>({
        query: () => ({ url: `/accounts` }),
        providesTags: ["accounts"],
      }),
      registerPushDevice: build.mutation<RegisterPushDeviceApiResponse, RegisterPushDeviceApiArg>({
        query: (queryArg) => ({
          url: `/push-device`,
          method: "PUT",
          body: queryArg.pushRegistration,
        }),
        invalidatesTags: ["push"],
      }),
      listNotifications: build.query<ListNotificationsApiResponse, ListNotificationsApiArg>({
        query: (queryArg) => ({
          url: `/notifications`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["notifications"],
      }),
      markAllNotificationsRead: build.mutation<
        MarkAllNotificationsReadApiResponse,
        MarkAllNotificationsReadApiArg
      >({
        query: () => ({ url: `/notifications/read`, method: "POST" }),
        invalidatesTags: ["notifications"],
      }),
      getNotification: build.query<GetNotificationApiResponse, GetNotificationApiArg>({
        query: (queryArg) => ({
          url: `/notifications/${encodeURIComponent(String(queryArg.notificationId))}`,
        }),
        providesTags: ["notifications"],
      }),
      markNotificationRead: build.mutation<
        MarkNotificationReadApiResponse,
        MarkNotificationReadApiArg
      >({
        query: (queryArg) => ({
          url: `/notifications/${encodeURIComponent(String(queryArg.notificationId))}/read`,
          method: "POST",
        }),
        invalidatesTags: ["notifications"],
      }),
      getPreferences: build.query<GetPreferencesApiResponse, GetPreferencesApiArg>({
        query: () => ({ url: `/preferences` }),
        providesTags: ["preferences"],
      }),
      updatePreferences: build.mutation<UpdatePreferencesApiResponse, UpdatePreferencesApiArg>({
        query: (queryArg) => ({
          url: `/preferences`,
          method: "PUT",
          body: queryArg.preferencesUpdate,
        }),
        invalidatesTags: ["preferences"],
      }),
      listAppointments: build.query<ListAppointmentsApiResponse, ListAppointmentsApiArg>({
        query: (queryArg) => ({
          url: `/appointments`,
          params: {
            accountId: queryArg.accountId,
            isOpen: queryArg.isOpen,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["appointments"],
      }),
      createAppointment: build.mutation<CreateAppointmentApiResponse, CreateAppointmentApiArg>({
        query: (queryArg) => ({
          url: `/appointments`,
          method: "POST",
          body: queryArg.appointmentCreate,
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["appointments"],
      }),
      getVisitOverview: build.query<GetVisitOverviewApiResponse, GetVisitOverviewApiArg>({
        query: (queryArg) => ({
          url: `/appointments/overview`,
          params: {
            accountId: queryArg.accountId,
          },
        }),
        providesTags: ["appointments"],
      }),
      rescheduleAppointment: build.mutation<
        RescheduleAppointmentApiResponse,
        RescheduleAppointmentApiArg
      >({
        query: (queryArg) => ({
          url: `/appointments/${encodeURIComponent(String(queryArg.appointmentId))}/slot`,
          method: "PUT",
          body: queryArg.appointmentMove,
        }),
        invalidatesTags: ["appointments"],
      }),
      cancelAppointment: build.mutation<CancelAppointmentApiResponse, CancelAppointmentApiArg>({
        query: (queryArg) => ({
          url: `/appointments/${encodeURIComponent(String(queryArg.appointmentId))}/cancel`,
          method: "POST",
        }),
        invalidatesTags: ["appointments"],
      }),
      updateAppointmentReminders: build.mutation<
        UpdateAppointmentRemindersApiResponse,
        UpdateAppointmentRemindersApiArg
      >({
        query: (queryArg) => ({
          url: `/appointments/${encodeURIComponent(String(queryArg.appointmentId))}/reminders`,
          method: "PUT",
          body: queryArg.reminderSettings,
        }),
        invalidatesTags: ["appointments"],
      }),
      getAutopay: build.query<GetAutopayApiResponse, GetAutopayApiArg>({
        query: (queryArg) => ({
          url: `/autopay`,
          params: {
            accountId: queryArg.accountId,
          },
        }),
        providesTags: ["autopay"],
      }),
      updateAutopay: build.mutation<UpdateAutopayApiResponse, UpdateAutopayApiArg>({
        query: (queryArg) => ({ url: `/autopay`, method: "PUT", body: queryArg.autopayUpdate }),
        invalidatesTags: ["autopay"],
      }),
      listFees: build.query<ListFeesApiResponse, ListFeesApiArg>({
        query: () => ({ url: `/fees` }),
        providesTags: ["fees"],
      }),
      getBalance: build.query<GetBalanceApiResponse, GetBalanceApiArg>({
        query: (queryArg) => ({
          url: `/balance`,
          params: {
            accountId: queryArg.accountId,
          },
        }),
        providesTags: ["payments"],
      }),
      listLedgerEntries: build.query<ListLedgerEntriesApiResponse, ListLedgerEntriesApiArg>({
        query: (queryArg) => ({
          url: `/ledger`,
          params: {
            accountId: queryArg.accountId,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["payments"],
      }),
      listPaymentMethods: build.query<ListPaymentMethodsApiResponse, ListPaymentMethodsApiArg>({
        query: () => ({ url: `/payment-methods` }),
        providesTags: ["paymentMethods"],
      }),
      createPaymentMethod: build.mutation<
        CreatePaymentMethodApiResponse,
        CreatePaymentMethodApiArg
      >({
        query: (queryArg) => ({
          url: `/payment-methods`,
          method: "POST",
          body: queryArg.paymentMethodCreate,
        }),
        invalidatesTags: ["paymentMethods"],
      }),
      createCardSession: build.mutation<CreateCardSessionApiResponse, CreateCardSessionApiArg>({
        query: (queryArg) => ({
          url: `/card-sessions`,
          method: "POST",
          body: queryArg.cardSessionCreate,
        }),
        invalidatesTags: ["paymentMethods"],
      }),
      setDefaultPaymentMethod: build.mutation<
        SetDefaultPaymentMethodApiResponse,
        SetDefaultPaymentMethodApiArg
      >({
        query: (queryArg) => ({
          url: `/payment-methods/${encodeURIComponent(String(queryArg.methodId))}/default`,
          method: "PUT",
        }),
        invalidatesTags: ["paymentMethods"],
      }),
      deletePaymentMethod: build.mutation<
        DeletePaymentMethodApiResponse,
        DeletePaymentMethodApiArg
      >({
        query: (queryArg) => ({
          url: `/payment-methods/${encodeURIComponent(String(queryArg.methodId))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["paymentMethods"],
      }),
      getUnlockOffer: build.query<GetUnlockOfferApiResponse, GetUnlockOfferApiArg>({
        query: (queryArg) => ({
          url: `/unlock-codes/offer`,
          params: {
            accountId: queryArg.accountId,
          },
        }),
        providesTags: ["payments"],
      }),
      purchaseUnlockCode: build.mutation<PurchaseUnlockCodeApiResponse, PurchaseUnlockCodeApiArg>({
        query: (queryArg) => ({
          url: `/unlock-codes`,
          method: "POST",
          body: queryArg.unlockCodePurchase,
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["payments"],
      }),
      listCenters: build.query<ListCentersApiResponse, ListCentersApiArg>({
        query: (queryArg) => ({
          url: `/centers`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["centers"],
      }),
      getCenter: build.query<GetCenterApiResponse, GetCenterApiArg>({
        query: (queryArg) => ({ url: `/centers/${encodeURIComponent(String(queryArg.centerId))}` }),
        providesTags: ["centers"],
      }),
      listSlots: build.query<ListSlotsApiResponse, ListSlotsApiArg>({
        query: (queryArg) => ({
          url: `/centers/${encodeURIComponent(String(queryArg.centerId))}/slots`,
        }),
        providesTags: ["centers"],
      }),
      uploadDocument: build.mutation<UploadDocumentApiResponse, UploadDocumentApiArg>({
        query: (queryArg) => ({
          url: `/documents`,
          method: "POST",
          body: queryArg.documentUpload,
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["documents"],
      }),
      listDocuments: build.query<ListDocumentsApiResponse, ListDocumentsApiArg>({
        query: (queryArg) => ({
          url: `/documents`,
          params: {
            accountId: queryArg.accountId,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["documents"],
      }),
      getDocumentChecklist: build.query<
        GetDocumentChecklistApiResponse,
        GetDocumentChecklistApiArg
      >({
        query: (queryArg) => ({
          url: `/documents/checklist`,
          params: {
            accountId: queryArg.accountId,
          },
        }),
        providesTags: ["documents"],
      }),
      downloadDocument: build.query<DownloadDocumentApiResponse, DownloadDocumentApiArg>({
        query: (queryArg) => ({
          url: `/documents/${encodeURIComponent(String(queryArg.documentId))}/file`,
        }),
        providesTags: ["documents"],
      }),
      getEnrollment: build.query<GetEnrollmentApiResponse, GetEnrollmentApiArg>({
        query: () => ({ url: `/enrollment` }),
        providesTags: ["enrollment"],
      }),
      discardEnrollment: build.mutation<DiscardEnrollmentApiResponse, DiscardEnrollmentApiArg>({
        query: () => ({ url: `/enrollment`, method: "DELETE" }),
        invalidatesTags: ["enrollment"],
      }),
      submitEnrollment: build.mutation<SubmitEnrollmentApiResponse, SubmitEnrollmentApiArg>({
        query: (queryArg) => ({
          url: `/enrollment`,
          method: "POST",
          body: queryArg.enrollmentSubmission,
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["enrollment"],
      }),
      chooseProgram: build.mutation<ChooseProgramApiResponse, ChooseProgramApiArg>({
        query: (queryArg) => ({
          url: `/enrollment/program`,
          method: "PUT",
          body: queryArg.programChoice,
        }),
        invalidatesTags: ["enrollment"],
      }),
      savePersonalDetails: build.mutation<
        SavePersonalDetailsApiResponse,
        SavePersonalDetailsApiArg
      >({
        query: (queryArg) => ({
          url: `/enrollment/details`,
          method: "PUT",
          body: queryArg.personalDetails,
        }),
        invalidatesTags: ["enrollment"],
      }),
      saveEnrollmentProgress: build.mutation<
        SaveEnrollmentProgressApiResponse,
        SaveEnrollmentProgressApiArg
      >({
        query: (queryArg) => ({
          url: `/enrollment/progress`,
          method: "PUT",
          body: queryArg.enrollmentProgress,
        }),
        invalidatesTags: ["enrollment"],
      }),
      listForms: build.query<ListFormsApiResponse, ListFormsApiArg>({
        query: (queryArg) => ({
          url: `/forms`,
          params: {
            accountId: queryArg.accountId,
          },
        }),
        providesTags: ["forms"],
      }),
      saveFormDraft: build.mutation<SaveFormDraftApiResponse, SaveFormDraftApiArg>({
        query: (queryArg) => ({
          url: `/forms/${encodeURIComponent(String(queryArg.formId))}/draft`,
          method: "PUT",
          body: queryArg.formAnswers,
        }),
        invalidatesTags: ["forms"],
      }),
      submitForm: build.mutation<SubmitFormApiResponse, SubmitFormApiArg>({
        query: (queryArg) => ({
          url: `/forms/${encodeURIComponent(String(queryArg.formId))}/submit`,
          method: "POST",
          body: queryArg.formAnswers,
        }),
        invalidatesTags: ["forms"],
      }),
      listNotes: build.query<ListNotesApiResponse, ListNotesApiArg>({
        query: (queryArg) => ({
          url: `/notes`,
          params: {
            accountId: queryArg.accountId,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["notes"],
      }),
      createNote: build.mutation<CreateNoteApiResponse, CreateNoteApiArg>({
        query: (queryArg) => ({
          url: `/notes`,
          method: "POST",
          body: queryArg.noteCreate,
          headers: {
            "Idempotency-Key": queryArg["Idempotency-Key"],
          },
        }),
        invalidatesTags: ["notes"],
      }),
      getDeletionSummary: build.query<GetDeletionSummaryApiResponse, GetDeletionSummaryApiArg>({
        query: () => ({ url: `/me/deletion` }),
        providesTags: ["me"],
      }),
      requestDeletion: build.mutation<RequestDeletionApiResponse, RequestDeletionApiArg>({
        query: () => ({ url: `/me/deletion`, method: "POST" }),
        invalidatesTags: ["me"],
      }),
      withdrawDeletion: build.mutation<WithdrawDeletionApiResponse, WithdrawDeletionApiArg>({
        query: () => ({ url: `/me/deletion`, method: "DELETE" }),
        invalidatesTags: ["me"],
      }),
      downloadMyData: build.query<DownloadMyDataApiResponse, DownloadMyDataApiArg>({
        query: () => ({ url: `/me/export` }),
        providesTags: ["privacy"],
      }),
      downloadProgramRecord: build.query<
        DownloadProgramRecordApiResponse,
        DownloadProgramRecordApiArg
      >({
        query: (queryArg) => ({
          url: `/program-record`,
          params: {
            accountId: queryArg.accountId,
            startsOn: queryArg.startsOn,
            endsOn: queryArg.endsOn,
            includeNotes: queryArg.includeNotes,
            language: queryArg.language,
          },
        }),
        providesTags: ["privacy"],
      }),
      listSignedInDevices: build.query<ListSignedInDevicesApiResponse, ListSignedInDevicesApiArg>({
        query: () => ({ url: `/me/sessions` }),
        providesTags: ["me"],
      }),
      signOutOtherDevices: build.mutation<
        SignOutOtherDevicesApiResponse,
        SignOutOtherDevicesApiArg
      >({
        query: () => ({ url: `/me/sessions`, method: "DELETE" }),
        invalidatesTags: ["me"],
      }),
      signOutDevice: build.mutation<SignOutDeviceApiResponse, SignOutDeviceApiArg>({
        query: (queryArg) => ({
          url: `/me/sessions/${encodeURIComponent(String(queryArg.sessionId))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["me"],
      }),
      getProfile: build.query<GetProfileApiResponse, GetProfileApiArg>({
        query: () => ({ url: `/profile` }),
        providesTags: ["profile"],
      }),
      updateProfile: build.mutation<UpdateProfileApiResponse, UpdateProfileApiArg>({
        query: (queryArg) => ({ url: `/profile`, method: "PUT", body: queryArg.addressUpdate }),
        invalidatesTags: ["profile"],
      }),
      createChangeRequest: build.mutation<
        CreateChangeRequestApiResponse,
        CreateChangeRequestApiArg
      >({
        query: (queryArg) => ({
          url: `/profile/change-requests`,
          method: "POST",
          body: queryArg.changeRequestCreate,
        }),
        invalidatesTags: ["profile"],
      }),
      cancelChangeRequest: build.mutation<
        CancelChangeRequestApiResponse,
        CancelChangeRequestApiArg
      >({
        query: (queryArg) => ({
          url: `/profile/change-requests/${encodeURIComponent(String(queryArg.requestId))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["profile"],
      }),
      listTrainingVideos: build.query<ListTrainingVideosApiResponse, ListTrainingVideosApiArg>({
        query: (queryArg) => ({
          url: `/training`,
          params: {
            accountId: queryArg.accountId,
          },
        }),
        providesTags: ["training"],
      }),
      getTrainingVideo: build.query<GetTrainingVideoApiResponse, GetTrainingVideoApiArg>({
        query: (queryArg) => ({ url: `/training/${encodeURIComponent(String(queryArg.videoId))}` }),
        providesTags: ["training"],
      }),
      saveTrainingProgress: build.mutation<
        SaveTrainingProgressApiResponse,
        SaveTrainingProgressApiArg
      >({
        query: (queryArg) => ({
          url: `/training/${encodeURIComponent(String(queryArg.videoId))}/progress`,
          method: "PUT",
          body: queryArg.progressUpdate,
        }),
        invalidatesTags: ["training"],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as api };
export type GetMeApiResponse = /** status 200 Successful Response */ UserRead;
export type GetMeApiArg = void;
export type SetLanguageApiResponse = unknown;
export type SetLanguageApiArg = {
  languageChange: LanguageChange;
};
export type ChangePasswordApiResponse = unknown;
export type ChangePasswordApiArg = {
  passwordChange: PasswordChange;
};
export type ChangeContactApiResponse = unknown;
export type ChangeContactApiArg = {
  contactProof: ContactProof;
};
export type SignInWithPasswordApiResponse = /** status 200 Successful Response */ SessionRead;
export type SignInWithPasswordApiArg = {
  passwordSignIn: PasswordSignIn;
};
export type RequestCodeApiResponse = /** status 202 Successful Response */ unknown;
export type RequestCodeApiArg = {
  contact: Contact;
};
export type VerifyCodeApiResponse = /** status 200 Successful Response */ SessionRead;
export type VerifyCodeApiArg = {
  codeSignIn: CodeSignIn;
};
export type ReauthenticateApiResponse = unknown;
export type ReauthenticateApiArg = {
  body: PasswordProof | ContactProof;
};
export type SignOutApiResponse = unknown;
export type SignOutApiArg = void;
export type ListPaymentsApiResponse = /** status 200 Successful Response */ PagePaymentRead;
export type ListPaymentsApiArg = {
  accountId?: string | null;
  cursor?: string | null;
  limit?: number;
};
export type CreatePaymentApiResponse = /** status 201 Successful Response */ PaymentDetail;
export type CreatePaymentApiArg = {
  "Idempotency-Key": string;
  paymentCreate: PaymentCreate;
};
export type GetPaymentApiResponse = /** status 200 Successful Response */ PaymentDetail;
export type GetPaymentApiArg = {
  paymentId: string;
};
export type DownloadReceiptApiResponse = /** status 200 Successful Response */ Blob;
export type DownloadReceiptApiArg = {
  paymentId: string;
};
export type GetHomeApiResponse = /** status 200 Successful Response */ HomeRead;
export type GetHomeApiArg = void;
export type LinkAccountApiResponse = /** status 200 Successful Response */ AccountRead;
export type LinkAccountApiArg = {
  accountLink: AccountLink;
};
export type ListAccountsApiResponse = /** status 200 Successful Response */ PageAccountRead;
export type ListAccountsApiArg = void;
export type RegisterPushDeviceApiResponse = unknown;
export type RegisterPushDeviceApiArg = {
  pushRegistration: PushRegistration;
};
export type ListNotificationsApiResponse = /** status 200 Successful Response */ PageInboxItem;
export type ListNotificationsApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type MarkAllNotificationsReadApiResponse = unknown;
export type MarkAllNotificationsReadApiArg = void;
export type GetNotificationApiResponse = /** status 200 Successful Response */ InboxItem;
export type GetNotificationApiArg = {
  notificationId: string;
};
export type MarkNotificationReadApiResponse = /** status 200 Successful Response */ InboxItem;
export type MarkNotificationReadApiArg = {
  notificationId: string;
};
export type GetPreferencesApiResponse = /** status 200 Successful Response */ PreferencesRead;
export type GetPreferencesApiArg = void;
export type UpdatePreferencesApiResponse = unknown;
export type UpdatePreferencesApiArg = {
  preferencesUpdate: PreferencesUpdate;
};
export type ListAppointmentsApiResponse = /** status 200 Successful Response */ PageAppointmentRead;
export type ListAppointmentsApiArg = {
  accountId?: string | null;
  isOpen?: boolean | null;
  cursor?: string | null;
  limit?: number;
};
export type CreateAppointmentApiResponse = /** status 201 Successful Response */ AppointmentRead;
export type CreateAppointmentApiArg = {
  "Idempotency-Key": string;
  appointmentCreate: AppointmentCreate;
};
export type GetVisitOverviewApiResponse = /** status 200 Successful Response */ VisitOverview;
export type GetVisitOverviewApiArg = {
  accountId: string;
};
export type RescheduleAppointmentApiResponse =
  /** status 200 Successful Response */ AppointmentRead;
export type RescheduleAppointmentApiArg = {
  appointmentId: string;
  appointmentMove: AppointmentMove;
};
export type CancelAppointmentApiResponse = /** status 200 Successful Response */ AppointmentRead;
export type CancelAppointmentApiArg = {
  appointmentId: string;
};
export type UpdateAppointmentRemindersApiResponse =
  /** status 200 Successful Response */ AppointmentRead;
export type UpdateAppointmentRemindersApiArg = {
  appointmentId: string;
  reminderSettings: ReminderSettings;
};
export type GetAutopayApiResponse = /** status 200 Successful Response */ AutopayDetail;
export type GetAutopayApiArg = {
  accountId: string;
};
export type UpdateAutopayApiResponse = /** status 200 Successful Response */ AutopayDetail;
export type UpdateAutopayApiArg = {
  autopayUpdate: AutopayUpdate;
};
export type ListFeesApiResponse = /** status 200 Successful Response */ PageFeeRead;
export type ListFeesApiArg = void;
export type GetBalanceApiResponse = /** status 200 Successful Response */ BalanceRead;
export type GetBalanceApiArg = {
  accountId: string;
};
export type ListLedgerEntriesApiResponse =
  /** status 200 Successful Response */ PageLedgerEntryRead;
export type ListLedgerEntriesApiArg = {
  accountId: string;
  cursor?: string | null;
  limit?: number;
};
export type ListPaymentMethodsApiResponse =
  /** status 200 Successful Response */ PagePaymentMethodRead;
export type ListPaymentMethodsApiArg = void;
export type CreatePaymentMethodApiResponse =
  /** status 201 Successful Response */ PaymentMethodRead;
export type CreatePaymentMethodApiArg = {
  paymentMethodCreate: PaymentMethodCreate;
};
export type CreateCardSessionApiResponse = /** status 201 Successful Response */ CardSessionRead;
export type CreateCardSessionApiArg = {
  cardSessionCreate: CardSessionCreate;
};
export type SetDefaultPaymentMethodApiResponse =
  /** status 200 Successful Response */ PaymentMethodRead;
export type SetDefaultPaymentMethodApiArg = {
  methodId: string;
};
export type DeletePaymentMethodApiResponse = unknown;
export type DeletePaymentMethodApiArg = {
  methodId: string;
};
export type GetUnlockOfferApiResponse = /** status 200 Successful Response */ UnlockOfferRead;
export type GetUnlockOfferApiArg = {
  accountId: string;
};
export type PurchaseUnlockCodeApiResponse = /** status 201 Successful Response */ PaymentDetail;
export type PurchaseUnlockCodeApiArg = {
  "Idempotency-Key": string;
  unlockCodePurchase: UnlockCodePurchase;
};
export type ListCentersApiResponse = /** status 200 Successful Response */ PageCenterRead;
export type ListCentersApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type GetCenterApiResponse = /** status 200 Successful Response */ CenterRead;
export type GetCenterApiArg = {
  centerId: string;
};
export type ListSlotsApiResponse = /** status 200 Successful Response */ PageSlotRead;
export type ListSlotsApiArg = {
  centerId: string;
};
export type UploadDocumentApiResponse = /** status 201 Successful Response */ DocumentRead;
export type UploadDocumentApiArg = {
  "Idempotency-Key": string;
  documentUpload: DocumentUpload;
};
export type ListDocumentsApiResponse = /** status 200 Successful Response */ PageDocumentRead;
export type ListDocumentsApiArg = {
  accountId?: string | null;
  cursor?: string | null;
  limit?: number;
};
export type GetDocumentChecklistApiResponse =
  /** status 200 Successful Response */ PageChecklistItem;
export type GetDocumentChecklistApiArg = {
  accountId: string;
};
export type DownloadDocumentApiResponse = /** status 200 Successful Response */ Blob;
export type DownloadDocumentApiArg = {
  documentId: string;
};
export type GetEnrollmentApiResponse = /** status 200 Successful Response */ EnrollmentRead;
export type GetEnrollmentApiArg = void;
export type DiscardEnrollmentApiResponse = unknown;
export type DiscardEnrollmentApiArg = void;
export type SubmitEnrollmentApiResponse = /** status 201 Successful Response */ EnrollmentResult;
export type SubmitEnrollmentApiArg = {
  "Idempotency-Key": string;
  enrollmentSubmission: EnrollmentSubmission;
};
export type ChooseProgramApiResponse = /** status 200 Successful Response */ EnrollmentRead;
export type ChooseProgramApiArg = {
  programChoice: ProgramChoice;
};
export type SavePersonalDetailsApiResponse = unknown;
export type SavePersonalDetailsApiArg = {
  personalDetails: PersonalDetails;
};
export type SaveEnrollmentProgressApiResponse = unknown;
export type SaveEnrollmentProgressApiArg = {
  enrollmentProgress: EnrollmentProgress;
};
export type ListFormsApiResponse = /** status 200 Successful Response */ PageFormRead;
export type ListFormsApiArg = {
  accountId: string;
};
export type SaveFormDraftApiResponse = unknown;
export type SaveFormDraftApiArg = {
  formId: string;
  formAnswers: FormAnswers;
};
export type SubmitFormApiResponse = /** status 200 Successful Response */ FormRead;
export type SubmitFormApiArg = {
  formId: string;
  formAnswers: FormAnswers;
};
export type ListNotesApiResponse = /** status 200 Successful Response */ PageNoteRead;
export type ListNotesApiArg = {
  accountId: string;
  cursor?: string | null;
  limit?: number;
};
export type CreateNoteApiResponse = /** status 201 Successful Response */ NoteRead;
export type CreateNoteApiArg = {
  "Idempotency-Key": string;
  noteCreate: NoteCreate;
};
export type GetDeletionSummaryApiResponse = /** status 200 Successful Response */ DeletionSummary;
export type GetDeletionSummaryApiArg = void;
export type RequestDeletionApiResponse = /** status 200 Successful Response */ DeletionSummary;
export type RequestDeletionApiArg = void;
export type WithdrawDeletionApiResponse = unknown;
export type WithdrawDeletionApiArg = void;
export type DownloadMyDataApiResponse = /** status 200 Successful Response */ Blob;
export type DownloadMyDataApiArg = void;
export type DownloadProgramRecordApiResponse = /** status 200 Successful Response */ Blob;
export type DownloadProgramRecordApiArg = {
  accountId: string;
  startsOn?: string | null;
  endsOn?: string | null;
  includeNotes?: boolean;
  language?: Language | null;
};
export type ListSignedInDevicesApiResponse =
  /** status 200 Successful Response */ PageSignedInDevice;
export type ListSignedInDevicesApiArg = void;
export type SignOutOtherDevicesApiResponse = unknown;
export type SignOutOtherDevicesApiArg = void;
export type SignOutDeviceApiResponse = unknown;
export type SignOutDeviceApiArg = {
  sessionId: string;
};
export type GetProfileApiResponse = /** status 200 Successful Response */ ProfileRead;
export type GetProfileApiArg = void;
export type UpdateProfileApiResponse = /** status 200 Successful Response */ ProfileRead;
export type UpdateProfileApiArg = {
  addressUpdate: AddressUpdate;
};
export type CreateChangeRequestApiResponse =
  /** status 201 Successful Response */ ChangeRequestRead;
export type CreateChangeRequestApiArg = {
  changeRequestCreate: ChangeRequestCreate;
};
export type CancelChangeRequestApiResponse = unknown;
export type CancelChangeRequestApiArg = {
  requestId: string;
};
export type ListTrainingVideosApiResponse =
  /** status 200 Successful Response */ PageTrainingVideoRead;
export type ListTrainingVideosApiArg = {
  accountId?: string | null;
};
export type GetTrainingVideoApiResponse = /** status 200 Successful Response */ TrainingVideoDetail;
export type GetTrainingVideoApiArg = {
  videoId: string;
};
export type SaveTrainingProgressApiResponse =
  /** status 200 Successful Response */ TrainingVideoRead;
export type SaveTrainingProgressApiArg = {
  videoId: string;
  progressUpdate: ProgressUpdate;
};
export type Language = "en" | "es";
export type UserRead = {
  id: string;
  email: string | null;
  phone: string | null;
  language: Language;
  hasPassword: boolean;
  createdAt: string;
  deletionRequestedAt: string | null;
};
export type ErrorBody = {
  code: string;
  message: string;
  fields?: {
    [key: string]: string;
  } | null;
};
export type LanguageChange = {
  language: Language;
};
export type PasswordChange = {
  newPassword: string;
};
export type ContactProof = {
  phone?: string | null;
  email?: string | null;
  code: string;
};
export type SessionRead = {
  token: string;
  userId: string;
};
export type PasswordSignIn = {
  email: string;
  password: string;
  deviceName?: string | null;
};
export type Contact = {
  phone?: string | null;
  email?: string | null;
};
export type CodeSignIn = {
  phone?: string | null;
  email?: string | null;
  code: string;
  newPassword?: string | null;
  dob?: string | null;
  createUser?: boolean;
  deviceName?: string | null;
};
export type PasswordProof = {
  password: string;
};
export type PaymentKind = "balance" | "unlock_code" | "autopay";
export type PaymentStatus = "pending" | "succeeded" | "failed" | "refunded";
export type FailureReason =
  "insufficient_funds" | "card_declined" | "card_expired" | "card_blocked" | "processor_error";
export type PaymentRead = {
  id: string;
  accountId: string;
  accountNumber: string;
  methodId: string | null;
  amountCents: number;
  kind: PaymentKind;
  status: PaymentStatus;
  confirmationNumber: string;
  /** Null for a payment taken by staff. */
  cardBrand: string | null;
  cardLast4: string | null;
  failureReason: FailureReason | null;
  balanceAfterCents: number | null;
  createdAt: string;
  refundedAt: string | null;
};
export type PagePaymentRead = {
  items: PaymentRead[];
  nextCursor: string | null;
};
export type UnlockCodeStatus = "issuing" | "issued" | "failed" | "voided";
export type UnlockCodeRead = {
  id: string;
  accountId: string;
  paymentId: string;
  /** `failed`: none was issued; it is being refunded. */
  status: UnlockCodeStatus;
  code: string | null;
  expiresAt: string;
};
export type PaymentDetail = {
  id: string;
  accountId: string;
  accountNumber: string;
  methodId: string | null;
  amountCents: number;
  kind: PaymentKind;
  status: PaymentStatus;
  confirmationNumber: string;
  /** Null for a payment taken by staff. */
  cardBrand: string | null;
  cardLast4: string | null;
  failureReason: FailureReason | null;
  balanceAfterCents: number | null;
  createdAt: string;
  refundedAt: string | null;
  unlockCode: UnlockCodeRead | null;
};
export type PaymentCreate = {
  accountId: string;
  methodId: string;
  amountCents: number;
  /** The balance shown. A lower one refuses the payment. */
  expectedBalanceCents?: number | null;
};
export type ProgramType = "interlock" | "mobile" | "checkin";
export type AccountStatus = "enrolling" | "pending_install" | "active" | "suspended" | "closed";
export type AutopayRead = {
  accountId: string;
  enabled: boolean;
  methodId: string | null;
  dayOfMonth: number;
  limitCents: number;
  nextRunOn: string | null;
  /** An estimate; 0 if the run will be skipped. */
  nextAmountCents: number | null;
  failureCount: number;
};
export type EntryKind = "charge" | "payment" | "refund" | "adjustment";
export type EntrySubject =
  | "monthly_fee"
  | "installation"
  | "calibration"
  | "removal"
  | "opening_balance"
  | "card_payment"
  | "cash_payment"
  | "autopay"
  | "refund"
  | "other";
export type LedgerEntryRead = {
  id: string;
  accountId: string;
  kind: EntryKind;
  subject: EntrySubject;
  description: string;
  /** Positive for a charge, negative for a credit. */
  amountCents: number;
  balanceAfterCents: number;
  postedOn: string;
  paymentId: string | null;
  createdAt: string;
};
export type BillingSummary = {
  autopay: AutopayRead;
  pendingPayment: PaymentRead | null;
  /** The latest payment toward the balance, if it failed and money is still due. */
  failedPayment: PaymentRead | null;
  /** Valid, or being issued. */
  unlockCode: UnlockCodeRead | null;
  latestEntries: LedgerEntryRead[];
  totalPaidCents: number;
  monthlyFeeCents: number;
};
export type ReminderChannel = "email" | "sms" | "voice";
export type VisitKind = "install" | "calibration" | "removal";
export type AppointmentStatus = "booked" | "rescheduled" | "cancelled" | "completed" | "no_show";
export type CenterSummary = {
  id: string;
  name: string;
  addressText: string;
  phone: string;
  lat: number;
  lng: number;
  timeZone: string;
};
export type AppointmentRead = {
  reminderChannels: ReminderChannel[];
  /** Hours before the visit */
  reminderLeads: (24 | 2)[];
  id: string;
  accountId: string;
  programType: ProgramType;
  kind: VisitKind;
  status: AppointmentStatus;
  slotId: string;
  startsAt: string;
  durationMin: number;
  changeableUntil: string;
  center: CenterSummary;
  createdAt: string;
};
export type OfferedSlot = {
  id: string;
  startsAt: string;
};
export type VisitOffer = {
  kind: VisitKind;
  center: CenterSummary;
  earliestSlot: OfferedSlot | null;
};
export type VisitSummary = {
  /** Earliest first */
  openVisits: AppointmentRead[];
  bookableKinds: VisitKind[];
  offer: VisitOffer | null;
};
export type RejectedDocument = {
  id: string;
  title: string;
  rejectReason: string;
};
export type Paperwork = {
  rejectedDocuments: RejectedDocument[];
  unfinishedVideoCount: number;
};
export type ProgramProgress = {
  startsOn: string;
  /** An estimate, which staff can move. */
  endsOn: string;
  paidCents: number;
  /** An estimate: the balance plus the monthly and visit fees to come. */
  remainingCents: number;
};
export type HomeAccount = {
  id: string;
  accountNumber: string;
  programType: ProgramType;
  status: AccountStatus;
  holderName: string;
  timeZone: string;
  balanceCents: number;
  currency: "USD";
  nextDueDate: string | null;
  isUnlockBarred: boolean;
  nextServiceOn: string | null;
  lockoutOn: string | null;
  billing: BillingSummary;
  visits: VisitSummary;
  paperwork: Paperwork;
  progress: ProgramProgress | null;
};
export type Category = "billing" | "appointments" | "account";
export type InboxItem = {
  id: string;
  kind: "account" | "service_alert" | "emergency_alert";
  category: Category | null;
  title: string;
  body: string;
  link: string | null;
  createdAt: string;
  expiresAt: string | null;
  readAt: string | null;
  isUnread: boolean;
};
export type InboxSummary = {
  unreadCount: number;
  alerts: InboxItem[];
};
export type HomeRead = {
  accounts: HomeAccount[];
  isEnrolling: boolean;
  inbox: InboxSummary;
};
export type AccountRead = {
  id: string;
  accountNumber: string;
  programType: ProgramType;
  status: AccountStatus;
  holderName: string;
  timeZone: string;
  balanceCents: number;
  currency: "USD";
  nextDueDate: string | null;
  isUnlockBarred: boolean;
  nextServiceOn: string | null;
  lockoutOn: string | null;
};
export type AccountLink = {
  accountNumber: string;
  licenceLast4: string;
};
export type PageAccountRead = {
  items: AccountRead[];
  nextCursor: string | null;
};
export type Platform = "ios" | "android";
export type PushRegistration = {
  token: string;
  platform: Platform;
};
export type PageInboxItem = {
  items: InboxItem[];
  nextCursor: string | null;
};
export type Channel = "push" | "email" | "sms" | "voice";
export type CategoryPreference = {
  category: Category;
  channels: Channel[];
};
export type PreferencesRead = {
  items: CategoryPreference[];
  email: string | null;
  phone: string | null;
  consentedChannels: Channel[];
};
export type PreferencesUpdate = {
  items: CategoryPreference[];
};
export type PageAppointmentRead = {
  items: AppointmentRead[];
  nextCursor: string | null;
};
export type AppointmentCreate = {
  reminderChannels: ReminderChannel[];
  /** Hours before the visit */
  reminderLeads: (24 | 2)[];
  accountId: string;
  slotId: string;
  kind: VisitKind;
};
export type ReminderSettings = {
  reminderChannels: ReminderChannel[];
  /** Hours before the visit */
  reminderLeads: (24 | 2)[];
};
export type VisitOverview = {
  /** Earliest first */
  openVisits: AppointmentRead[];
  bookableKinds: VisitKind[];
  offer: VisitOffer | null;
  defaultReminders: ReminderSettings;
};
export type AppointmentMove = {
  slotId: string;
};
export type AutopayDetail = {
  accountId: string;
  enabled: boolean;
  methodId: string | null;
  dayOfMonth: number;
  limitCents: number;
  nextRunOn: string | null;
  /** An estimate; 0 if the run will be skipped. */
  nextAmountCents: number | null;
  failureCount: number;
  minLimitCents: number;
  maxLimitCents: number;
  authorizationText: string;
  /** A newly chosen day first runs on or after this date. */
  earliestRunOn: string | null;
};
export type AutopayUpdate = {
  accountId: string;
  enabled: boolean;
  methodId?: string | null;
  dayOfMonth: number;
  /** Leave it out to keep the current limit. */
  limitCents?: number | null;
};
export type FeeRead = {
  programType: ProgramType;
  unlockCodeCents: number;
  monthlyCents: number;
  installationCents: number;
  calibrationCents: number;
  removalCents: number;
};
export type PageFeeRead = {
  items: FeeRead[];
  nextCursor: string | null;
};
export type OpenChargeRead = {
  description: string;
  postedOn: string | null;
  unpaidCents: number;
};
export type BalanceRead = {
  accountId: string;
  balanceCents: number;
  nextDueDate: string | null;
  minPaymentCents: number;
  maxPaymentCents: number;
  /** Oldest first, the order in which a payment covers them. */
  openCharges: OpenChargeRead[];
  pendingPaymentId: string | null;
};
export type PageLedgerEntryRead = {
  items: LedgerEntryRead[];
  nextCursor: string | null;
};
export type PaymentMethodRead = {
  id: string;
  brand: string;
  last4: string;
  expMonth: number;
  expYear: number;
  isDefault: boolean;
  status: "usable" | "expired" | "declined";
  autopayAccountIds: string[];
};
export type PagePaymentMethodRead = {
  items: PaymentMethodRead[];
  nextCursor: string | null;
};
export type PaymentMethodCreate = {
  sessionId: string;
};
export type CardSessionRead = {
  id: string;
  url: string;
};
export type CardSessionCreate = {
  returnUrl: string;
};
export type UnlockOfferRead = {
  accountId: string;
  feeCents: number | null;
  unavailableReason: ("program" | "inactive" | "barred" | "not_set_up") | null;
  unavailableMessage: string | null;
  validCode: UnlockCodeRead | null;
  pendingPaymentId: string | null;
};
export type UnlockCodePurchase = {
  accountId: string;
  /** Needed unless the fee is 0. */
  methodId?: string | null;
  expectedFeeCents: number;
  /** The codes that the app has received. Another valid one refuses the purchase. */
  knownCodeIds?: string[] | null;
};
export type CenterService = "install" | "calibrate" | "remove";
export type OpeningHours = {
  weekdays: number[];
  opensAt: string;
  closesAt: string;
};
export type CenterRead = {
  id: string;
  name: string;
  addressText: string;
  phone: string;
  lat: number;
  lng: number;
  timeZone: string;
  services: CenterService[];
  hours: OpeningHours[];
  closedDates: string[];
  openSlotCount: number;
  earliestSlotAt: string | null;
};
export type PageCenterRead = {
  items: CenterRead[];
  nextCursor: string | null;
};
export type SlotRead = {
  id: string;
  centerId: string;
  startsAt: string;
  durationMin: number;
  capacity: number;
  booked: number;
  isAvailable: boolean;
};
export type PageSlotRead = {
  items: SlotRead[];
  nextCursor: string | null;
};
export type DocumentStatus = "uploaded" | "accepted" | "rejected";
export type DocumentRead = {
  id: string;
  accountId: string;
  docType: string;
  title: string;
  reference: string;
  mime: string;
  sizeBytes: number;
  status: DocumentStatus;
  rejectReason: string | null;
  isReplaced: boolean;
  uploadedAt: string;
  reviewedAt: string | null;
};
export type DocumentUpload = {
  file: Blob;
  accountId: string;
  docType: string;
  replacesId?: string | null;
};
export type PageDocumentRead = {
  items: DocumentRead[];
  nextCursor: string | null;
};
export type ChecklistItem = {
  docType: string;
  title: string;
  hint: string | null;
  isRequired: boolean;
  isProvided: boolean;
  document: DocumentRead | null;
};
export type PageChecklistItem = {
  items: ChecklistItem[];
  nextCursor: string | null;
};
export type EnrollmentStep =
  | "program"
  | "details"
  | "location"
  | "slot"
  | "reminders"
  | "forms"
  | "documents"
  | "training"
  | "review";
export type MissingItem = {
  step: EnrollmentStep;
  label: string;
};
export type DraftRead = {
  accountId: string;
  step: EnrollmentStep;
  centerId: string | null;
  slotId: string | null;
  reminders: ReminderSettings | null;
  programType: ProgramType;
  center: CenterSummary | null;
  missingItems: MissingItem[];
};
export type SavedDetails = {
  legalName: string;
  dob: string | null;
  addressLine: string | null;
  city: string | null;
  region: string | null;
  postcode: string | null;
  licenceNumber: string | null;
  caseNumber: string | null;
};
export type EnrollmentRead = {
  draft: DraftRead | null;
  details: SavedDetails | null;
  isIdentityLocked: boolean;
};
export type EnrollmentResult = {
  account: AccountRead;
  appointment: AppointmentRead;
};
export type EnrollmentSubmission = {
  reminderChannels: ReminderChannel[];
  /** Hours before the visit */
  reminderLeads: (24 | 2)[];
  accountId: string;
  slotId: string;
};
export type ProgramChoice = {
  programType: ProgramType;
};
export type PersonalDetails = {
  legalName: string;
  dob: string;
  addressLine: string;
  city: string;
  region: string;
  postcode: string;
  licenceNumber: string;
  caseNumber?: string | null;
};
export type EnrollmentProgress = {
  accountId: string;
  step: EnrollmentStep;
  centerId?: string | null;
  slotId?: string | null;
  reminders?: ReminderSettings | null;
};
export type FieldType =
  "text" | "long_text" | "number" | "date" | "phone" | "choice" | "checkbox" | "signature";
export type FormOption = {
  value: string;
  label: string;
};
export type FormField = {
  key: string;
  type: FieldType;
  label: string;
  hint: string | null;
  required: boolean;
  pattern: string | null;
  maxLength: number;
  options: FormOption[];
};
export type SubmissionStatus = "draft" | "submitted";
export type FormRead = {
  id: string;
  seriesId: string;
  version: number;
  title: string;
  body: string | null;
  isRequired: boolean;
  fields: FormField[];
  answers: {
    [key: string]: string | boolean;
  };
  status: SubmissionStatus | null;
  submittedAt: string | null;
  isEditable: boolean;
};
export type PageFormRead = {
  items: FormRead[];
  nextCursor: string | null;
};
export type FormAnswers = {
  accountId: string;
  answers: {
    [key: string]: string | boolean;
  };
};
export type NoteAuthor = "client" | "staff";
export type NoteRead = {
  id: string;
  accountId: string;
  author: NoteAuthor;
  body: string;
  idempotencyKey: string | null;
  createdAt: string;
};
export type PageNoteRead = {
  items: NoteRead[];
  nextCursor: string | null;
};
export type NoteCreate = {
  accountId: string;
  body: string;
};
export type RetentionReason = "supervision" | "unsettled_balance";
export type RetainedAccount = {
  id: string;
  accountNumber: string;
  programType: ProgramType;
  reason: RetentionReason;
};
export type DeletionSummary = {
  requestedAt: string | null;
  erasesOn: string;
  retainedAccounts: RetainedAccount[];
  hasPaymentRecords: boolean;
};
export type SignedInDevice = {
  id: string;
  deviceName: string | null;
  createdAt: string;
  lastSeenAt: string;
  isCurrent: boolean;
};
export type PageSignedInDevice = {
  items: SignedInDevice[];
  nextCursor: string | null;
};
export type IdentityField = "legal_name" | "dob";
export type ChangeRequestStatus = "pending" | "approved" | "declined";
export type ChangeRequestRead = {
  id: string;
  field: IdentityField;
  legalName: string | null;
  dob: string | null;
  status: ChangeRequestStatus;
  declineReason: string | null;
  createdAt: string;
  reviewedAt: string | null;
};
export type ProfileRead = {
  legalName: string | null;
  dob: string | null;
  addressLine: string | null;
  city: string | null;
  region: string | null;
  postcode: string | null;
  licenceLast4: string | null;
  caseNumber: string | null;
  changeRequests: ChangeRequestRead[];
};
export type AddressUpdate = {
  addressLine: string;
  city: string;
  region: string;
  postcode: string;
};
export type ChangeRequestCreate = {
  legalName?: string | null;
  dob?: string | null;
  reason?: string | null;
};
export type TrainingVideoRead = {
  id: string;
  title: string;
  url: string;
  durationSec: number;
  watchedSec: number;
  positionSec: number;
  completed: boolean;
};
export type PageTrainingVideoRead = {
  items: TrainingVideoRead[];
  nextCursor: string | null;
};
export type CaptionCue = {
  startSec: number;
  endSec: number;
  text: string;
};
export type TrainingVideoDetail = {
  id: string;
  title: string;
  url: string;
  durationSec: number;
  watchedSec: number;
  positionSec: number;
  completed: boolean;
  captions: CaptionCue[];
};
export type WatchedRange = {
  startSec: number;
  endSec: number;
};
export type ProgressUpdate = {
  positionSec: number;
  watchedRanges: WatchedRange[];
};
export const {
  useGetMeQuery,
  useLazyGetMeQuery,
  useSetLanguageMutation,
  useChangePasswordMutation,
  useChangeContactMutation,
  useSignInWithPasswordMutation,
  useRequestCodeMutation,
  useVerifyCodeMutation,
  useReauthenticateMutation,
  useSignOutMutation,
  useListPaymentsQuery,
  useLazyListPaymentsQuery,
  useCreatePaymentMutation,
  useGetPaymentQuery,
  useLazyGetPaymentQuery,
  useDownloadReceiptQuery,
  useLazyDownloadReceiptQuery,
  useGetHomeQuery,
  useLazyGetHomeQuery,
  useLinkAccountMutation,
  useListAccountsQuery,
  useLazyListAccountsQuery,
  useRegisterPushDeviceMutation,
  useListNotificationsQuery,
  useLazyListNotificationsQuery,
  useMarkAllNotificationsReadMutation,
  useGetNotificationQuery,
  useLazyGetNotificationQuery,
  useMarkNotificationReadMutation,
  useGetPreferencesQuery,
  useLazyGetPreferencesQuery,
  useUpdatePreferencesMutation,
  useListAppointmentsQuery,
  useLazyListAppointmentsQuery,
  useCreateAppointmentMutation,
  useGetVisitOverviewQuery,
  useLazyGetVisitOverviewQuery,
  useRescheduleAppointmentMutation,
  useCancelAppointmentMutation,
  useUpdateAppointmentRemindersMutation,
  useGetAutopayQuery,
  useLazyGetAutopayQuery,
  useUpdateAutopayMutation,
  useListFeesQuery,
  useLazyListFeesQuery,
  useGetBalanceQuery,
  useLazyGetBalanceQuery,
  useListLedgerEntriesQuery,
  useLazyListLedgerEntriesQuery,
  useListPaymentMethodsQuery,
  useLazyListPaymentMethodsQuery,
  useCreatePaymentMethodMutation,
  useCreateCardSessionMutation,
  useSetDefaultPaymentMethodMutation,
  useDeletePaymentMethodMutation,
  useGetUnlockOfferQuery,
  useLazyGetUnlockOfferQuery,
  usePurchaseUnlockCodeMutation,
  useListCentersQuery,
  useLazyListCentersQuery,
  useGetCenterQuery,
  useLazyGetCenterQuery,
  useListSlotsQuery,
  useLazyListSlotsQuery,
  useUploadDocumentMutation,
  useListDocumentsQuery,
  useLazyListDocumentsQuery,
  useGetDocumentChecklistQuery,
  useLazyGetDocumentChecklistQuery,
  useDownloadDocumentQuery,
  useLazyDownloadDocumentQuery,
  useGetEnrollmentQuery,
  useLazyGetEnrollmentQuery,
  useDiscardEnrollmentMutation,
  useSubmitEnrollmentMutation,
  useChooseProgramMutation,
  useSavePersonalDetailsMutation,
  useSaveEnrollmentProgressMutation,
  useListFormsQuery,
  useLazyListFormsQuery,
  useSaveFormDraftMutation,
  useSubmitFormMutation,
  useListNotesQuery,
  useLazyListNotesQuery,
  useCreateNoteMutation,
  useGetDeletionSummaryQuery,
  useLazyGetDeletionSummaryQuery,
  useRequestDeletionMutation,
  useWithdrawDeletionMutation,
  useDownloadMyDataQuery,
  useLazyDownloadMyDataQuery,
  useDownloadProgramRecordQuery,
  useLazyDownloadProgramRecordQuery,
  useListSignedInDevicesQuery,
  useLazyListSignedInDevicesQuery,
  useSignOutOtherDevicesMutation,
  useSignOutDeviceMutation,
  useGetProfileQuery,
  useLazyGetProfileQuery,
  useUpdateProfileMutation,
  useCreateChangeRequestMutation,
  useCancelChangeRequestMutation,
  useListTrainingVideosQuery,
  useLazyListTrainingVideosQuery,
  useGetTrainingVideoQuery,
  useLazyGetTrainingVideoQuery,
  useSaveTrainingProgressMutation,
} = injectedRtkApi;
