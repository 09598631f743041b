import { createSection, type LegalTexts } from './legalTexts';

const rules = {
  summary:
    'Be as hard on books as you like, and respectful to people. There is no room here for bullying, mobbing, racism, homophobia or misogyny.',
  sections: [
    createSection(
      'Criticise the book, not the reader',
      'We don’t have to love the same books. Insults, threats, ridicule, bullying and ganging up on someone are not allowed.',
    ),
    createSection(
      'No room for hate',
      'Racism, homophobia and misogyny are not allowed. Never demean anyone for their origin, faith, gender, orientation or disability.',
    ),
    createSection(
      'Look out for young readers',
      'Derkenar is for ages 15 and up. Don’t post sexual content or approach anyone under 18 inappropriately.',
    ),
    createSection(
      'Respect privacy',
      'Don’t share anyone’s address, phone number, photo or private messages without their consent.',
    ),
    createSection(
      'Be yourself, and credit others',
      'Don’t pose as someone else. No spam, fake ratings or links to pirated books. Name the source of a quotation.',
    ),
    createSection(
      'When a rule is broken',
      'Report it; the person you report is not told who you are. Content that three readers report is hidden until a moderator decides.',
      'Moderators can hide content and suspend an account for a time or for good. You can appeal each decision once.',
    ),
  ],
};

const deletion = {
  summary: 'Deleting your account cannot be undone.',
  sections: [
    createSection(
      'At once',
      'Your profile is removed, and your sessions, club memberships and RSVPs end. What you wrote appears under “Deleted reader”.',
      'A club whose only admin you are passes to its longest-standing adult member who is not suspended, or else is archived.',
    ),
    createSection(
      'Within 30 days',
      'Your posts, comments, messages, shelves, ratings and photos are erased. Clubs, events and polls that you created, and what you added to the catalogue, stay without your name.',
    ),
    createSection(
      'Your email address',
      'Until then you cannot sign in with it. Afterwards it can start a new, empty account, unless this one was suspended.',
    ),
  ],
};

export const englishLegalTexts: LegalTexts = {
  titles: {
    rules: 'Community Rules',
    terms: 'Terms of Use',
    privacy: 'Privacy Notice',
    'child-safety': 'Child Safety',
    contact: 'Contact',
  },
  rules,
  deletion,
  buildDocuments: ({ name, email, childSafetyEmail, postalAddress }, deletionUrl) => ({
    rules,
    terms: {
      summary: `Derkenar is run by ${name}. By creating an account you accept these terms and the Community Rules.`,
      sections: [
        createSection(
          'Your account',
          'You must be at least 15 and state your age range truthfully. If you are under 18, read these terms with a parent or guardian.',
          'Never share your sign-in code. Settings › Devices shows where you are signed in.',
        ),
        createSection(
          'What you share',
          'Your writing and photos are yours, and you are responsible for them. You allow us to store them and show them to the audience you choose.',
          'Don’t share anything unlawful or anything that infringes someone’s rights. Don’t disrupt the service or harvest other people’s data.',
        ),
        createSection(
          'Clubs and events',
          'Readers run the clubs and events. Club admins can remove members and content in their club. We do not supervise meetings in person.',
          'Don’t record a video meeting without its participants’ consent.',
        ),
        createSection(
          'Moderation',
          'Text that others will see is automatically compared with a list of terms before it is shared. We may hide content that breaks the rules, and suspend an account for a time or for good.',
          'Settings › Account status shows each decision and its reason, and lets you appeal once. While suspended you can still read, manage your shelves, download your data and delete your account.',
        ),
        createSection(
          'The service',
          'The service may be interrupted, and book details may be incomplete or wrong. These terms do not limit your statutory rights. This page always holds their current version.',
        ),
        createSection(
          'Leaving',
          `You can delete your account at any time, in Settings or on this page: ${deletionUrl}`,
          `Questions: ${email}`,
        ),
      ],
    },
    privacy: {
      summary: `The data controller is ${name}. Derkenar has no advertising, and your data is not sold.`,
      sections: [
        createSection(
          'What we process',
          'Account: your email address, handle, display name, city, age range and settings, and your photo and bio if you add them. If you sign in with another account, your identifier at that provider.',
          'Activity: posts, comments, messages, photos, shelves, notes, ratings, likes, follows, blocks, club memberships, RSVPs, votes, meeting attendance, book suggestions, reports and appeals.',
          'Security: your device’s name, session times, and your IP address, to limit sign-in attempts. We do not read your location or contacts, and we remove location data from photos.',
        ),
        createSection(
          'Why',
          'We collect this data electronically as you use the app. We process it to provide the service under our contract with you, to prevent abuse as our legitimate interest, and to meet our legal obligations.',
        ),
        createSection(
          'Who sees what',
          'Other readers see your profile, but not your email address or age range. If your account is private, only followers you approve see your posts and shelves. A club’s members see what you share in it.',
          'Messages are stored on our server and are not end-to-end encrypted. Moderators see private or club content, with what was written just before it, only when it is reported.',
          'A meeting’s audio and video pass through our server and are not recorded.',
        ),
        createSection(
          'Who receives it',
          'Our hosting and email providers, as far as the service needs, and public authorities when the law requires it.',
          'Where crash reports are turned on, Sentry receives your account number, device details, the names of the screens you opened and a technical trace of the error. It receives nothing you wrote.',
        ),
        createSection(
          'How long we keep it',
          'We keep your data while your account exists, and erase it within 30 days after you delete the account. Clubs, events and polls that you created, and what you added to the catalogue, stay without your name.',
          'The copy of a reported item is erased 90 days after the decision, or with its author’s account. Of a deleted account that was suspended we keep only a keyed hash of the email address, to stop it signing up again.',
        ),
        createSection(
          'Your rights',
          'Under Article 11 of Turkey’s data protection law (KVKK) you can learn how your data is processed and who receives it, have it corrected or erased, object to an adverse result of automated processing, and claim compensation for damage.',
          `Get your data with Settings › Download my data. Delete your account in the app or on this page: ${deletionUrl}`,
          `Other requests: ${email}`,
        ),
      ],
    },
    'child-safety': {
      summary: `${name} does not tolerate child sexual abuse or exploitation on Derkenar, in any form.`,
      sections: [
        createSection(
          'What is prohibited',
          'Any content that sexualises someone under 18; grooming a child, asking a child for images, sextortion and child trafficking.',
        ),
        createSection(
          'Safeguards for young readers',
          'Nobody under 15 can create a profile. The account of a reader aged 15–17 starts private and is never suggested to others.',
          'A message from someone you don’t follow goes to your requests. Until you accept, they can send at most three messages and no photo.',
          'Age is self-declared and is not verified. The app has no parental controls, and photos are not scanned automatically.',
        ),
        createSection(
          'Tell us',
          `Use “Report” on a post, comment, message, profile or club, or in a meeting. You can also write to us without an account: ${childSafetyEmail}`,
          'If a child is in danger, call 112 at once. In Turkey, ALO 183 offers support and ihbarweb.org.tr takes reports of illegal content. Do not copy or forward the images.',
        ),
        createSection(
          'What we do',
          'When we learn of abuse material we hide it, suspend the account for good and report it to the authorities.',
        ),
      ],
    },
    contact: {
      summary: `Derkenar is run by ${name}.`,
      sections: [
        createSection(
          'Support and requests',
          'For questions, requests about your personal data and requests to remove content:',
          email,
        ),
        createSection('Child safety', childSafetyEmail),
        ...(postalAddress ? [createSection('Postal address', postalAddress)] : []),
      ],
    },
  }),
};
