import { baseApi as api } from "./base-api";
export const addTagTypes = [
  "accounts",
  "push",
  "notifications",
  "preferences",
  "me",
  "auth",
  "centers",
  "notes",
] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: (build) => ({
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
      getInboxSummary: build.query<GetInboxSummaryApiResponse, GetInboxSummaryApiArg>({
        query: () => ({ url: `/notifications/summary` }),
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
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as api };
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
export type GetInboxSummaryApiResponse = /** status 200 Successful Response */ InboxSummary;
export type GetInboxSummaryApiArg = void;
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
export type ProgramType = "interlock" | "mobile" | "checkin";
export type AccountStatus = "enrolling" | "pending_install" | "active" | "suspended" | "closed";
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
export type PageAccountRead = {
  items: AccountRead[];
  nextCursor: string | null;
};
export type ErrorBody = {
  code: string;
  message: string;
  fields?: {
    [key: string]: string;
  } | null;
};
export type Platform = "ios" | "android";
export type PushRegistration = {
  token: string;
  platform: Platform;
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
export type PageInboxItem = {
  items: InboxItem[];
  nextCursor: string | null;
};
export type InboxSummary = {
  unreadCount: number;
  alerts: InboxItem[];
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
export const {
  useListAccountsQuery,
  useLazyListAccountsQuery,
  useRegisterPushDeviceMutation,
  useListNotificationsQuery,
  useLazyListNotificationsQuery,
  useGetInboxSummaryQuery,
  useLazyGetInboxSummaryQuery,
  useMarkAllNotificationsReadMutation,
  useGetNotificationQuery,
  useLazyGetNotificationQuery,
  useMarkNotificationReadMutation,
  useGetPreferencesQuery,
  useLazyGetPreferencesQuery,
  useUpdatePreferencesMutation,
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
  useListCentersQuery,
  useLazyListCentersQuery,
  useGetCenterQuery,
  useLazyGetCenterQuery,
  useListSlotsQuery,
  useLazyListSlotsQuery,
  useListNotesQuery,
  useLazyListNotesQuery,
  useCreateNoteMutation,
} = injectedRtkApi;
