export const en = {
  question: {
    title: "Are you 18 or older?",
    message: "Milepost is for adults. We ask once, and your answer stays on this phone.",
    yes: "Yes, I'm 18 or older",
    no: "No, I'm under 18",
  },
  confirmMinor: {
    title: "Are you under 18?",
    message: "You won't be able to use Milepost on this phone.",
    confirm: "I'm under 18",
    cancel: "Go back",
  },
  blocked: {
    title: "Milepost is for ages 18 and up",
    message: "We can still help by phone. Call us too if you think this is a mistake.",
  },
};
