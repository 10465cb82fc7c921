export const en = {
  welcome: {
    tagline: "Pay, book visits and keep your program on track, all from your phone.",
    becomeClient: "Become a client",
    signIn: "Sign in",
    findCenter: "Find a service center",
    otherLanguage: "Español",
    sessionExpired:
      "You were signed out. Sign in again to pick up where you left off. Anything unsent is saved.",
  },
  fields: {
    email: "Email",
    password: "Password",
    newPassword: "New password",
    phone: "Mobile number",
    code: "6-digit code",
  },
  validation: {
    password: "Enter your password.",
    passwordTooShort: "Use at least {{count}} characters.",
    passwordTooLong: "Use no more than {{count}} characters.",
    code: "Enter all 6 digits.",
  },
  passwordHint: {
    empty: "At least {{count}} characters. A few unrelated words work well.",
    remaining_one: "{{count}} more character to go.",
    remaining_other: "{{count}} more characters to go.",
    met: "That's long enough.",
  },
  signIn: {
    title: "Welcome back",
    description: "Sign in with your email and password.",
    submit: "Sign in",
    forgotPassword: "Forgot your password?",
    useTextCode: "Text me a code instead",
    firstTime: "Already a client, but new to the app?",
    setUp: "Set up your sign-in",
  },
  textSignIn: {
    title: "Sign in by text",
    description: "We'll text you a 6-digit code. No password needed.",
  },
  signUp: {
    title: "Let's get you started",
    phoneDescription: "Enter your mobile number and we'll text you a code to confirm it.",
    emailDescription: "Enter your email and we'll send you a code to confirm it.",
    useEmail: "Use email instead",
    usePhone: "Use my phone instead",
  },
  resetPassword: {
    title: "Reset your password",
    description: "We'll email you a code, and then you can choose a new password.",
    submit: "Save password and sign in",
  },
  requestCode: {
    phone: "Text me a code",
    email: "Email me a code",
    phoneHint: "US numbers only. Message and data rates may apply.",
  },
  code: {
    title: "Enter your code",
    description: "We sent it to {{destination}}. It works for 10 minutes.",
    submit: "Confirm code",
    resend: "Send a new code",
    resendIn: "Send a new code in {{seconds}} s",
    resent: "We sent a new code.",
  },
  newUser: {
    title: "Have you signed in another way before?",
    description:
      "{{destination}} is new to us. If you've used Milepost with another email or number, sign in with that one to see your account.",
    create: "No, I'm new to the app",
    signInAnotherWay: "Yes, sign in another way",
  },
  createPassword: {
    title: "Choose a password",
    description: "To sign in, you'll use this password and {{destination}}.",
    submit: "Create my sign-in",
  },
  dob: {
    title: "Confirm it's you",
    description: "It's been a while since you signed in. Enter the date of birth we have on file.",
  },
  deletion: {
    title: "Keep your data?",
    message:
      "On {{date}} you asked us to delete your data. You can withdraw that request and keep using Milepost.",
    withdraw: "Withdraw the request",
    keep: "Go on with deletion",
    failed: "Your request is still in place. {{reason}}",
    withdrawn: "Your deletion request was withdrawn.",
  },
};
