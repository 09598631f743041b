import type { auth as turkish } from '../tr/auth';

export const auth: typeof turkish = {
  welcome: {
    marginNote: 'let’s talk about this part',
    tagline: 'Read, take notes, talk it over.',
    email: 'Your email address',
    sendCode: 'Send sign-in code',
    or: 'or',
    continueWith: 'Continue with {{provider}}',
    hint: 'No password. If you are new here, this creates your account.',
  },
  code: {
    title: 'Check your email',
    description: 'We sent your {{length}}-digit sign-in code to:',
    label: 'Sign-in code',
    submit: 'Sign in',
    hint: 'The code is valid for {{minutes}} minutes. If you can’t see it, check your spam folder.',
    resend: 'Resend code',
    resendIn: 'Resend code ({{seconds}} s)',
    resent: 'A new code is on its way.',
  },
  profile: {
    setupTitle: 'Create your profile',
    setupSubmit: 'Start reading',
    editTitle: 'Edit profile',
    saved: 'Your profile is updated.',
    changePhoto: 'Change photo',
    displayName: 'Display name',
    handle: 'Handle',
    handleHint: '{{min}}–{{max}} characters: a–z, 0–9 and _',
    bio: 'About you',
    bioPlaceholder: 'What do you read?',
    city: 'City',
    chooseCity: 'Choose your city',
    searchCity: 'Search cities',
    noCity: 'No province has that name. Check the spelling.',
    ageBand: 'Age range',
    ageBandHint: 'Other readers don’t see your age range.',
    teenHint: 'Your account starts private: you decide who follows you.',
    ageBands: { under_15: 'Under 15', '15_17': '15–17', adult: '18+' },
    acceptRules: 'I have read and accept the Community Rules.',
    discard: {
      title: 'Discard changes?',
      message: 'You have not saved the changes to your profile.',
      confirm: 'Discard',
      cancel: 'Keep editing',
    },
  },
  rules: {
    title: 'Community Rules',
    summary:
      'Be as hard on books as you like, and respectful to people. There is no room here for bullying, mobbing, racism, homophobia or misogyny.',
    readAll: 'Read all the rules',
    enforcement: 'Content that breaks these rules may be hidden, and its account suspended.',
    items: {
      respect: {
        title: 'Criticise the book, not the reader',
        text: 'We don’t have to love the same books. Insults, threats, ridicule, bullying and ganging up on someone are not allowed.',
      },
      hate: {
        title: 'No room for hate',
        text: 'Racism, homophobia and misogyny are not allowed. Never demean anyone for their origin, faith, gender, orientation or disability.',
      },
      minors: {
        title: 'Look out for young readers',
        text: 'Derkenar is for ages 15 and up. Don’t post sexual content or approach anyone under 18 inappropriately.',
      },
      privacy: {
        title: 'Respect privacy',
        text: 'Don’t share anyone’s address, phone number, photo or private messages without their consent.',
      },
      authenticity: {
        title: 'Be yourself, and credit others',
        text: 'Don’t pose as someone else. No spam, fake ratings or links to pirated books. Name the source of a quotation.',
      },
    },
  },
};
