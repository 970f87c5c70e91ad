export const terms = {
  title: 'Terms of use',
  introduction: 'Nearwell connects you with the care team that invited you. By using it you agree to these terms.',
  sections: [
    {
      heading: 'Not for emergencies',
      paragraphs: [
        'Nearwell is not watched around the clock, and what you send may not be read straight away.',
        'If you are worried about your health, contact your healthcare provider directly. In an emergency, call 999.',
      ],
    },
    {
      heading: 'Not medical advice',
      paragraphs: [
        'Nearwell does not diagnose or recommend treatment. It compares your readings with limits that your care team sets. A reading without a notice does not mean that you are well.',
      ],
    },
    {
      heading: 'Your account',
      paragraphs: [
        'Your account is for you alone. Keep your password private, and change it if you think someone else knows it.',
        'Enter only information about yourself, as accurately as you can. Clinicians may open a record only to care for that patient.',
      ],
    },
    {
      heading: 'When Nearwell is unavailable',
      paragraphs: [
        'Your team receives nothing while you are offline. Reminders depend on your phone’s settings, so do not rely on them alone.',
      ],
    },
    {
      heading: 'Ending your access',
      paragraphs: [
        'You can stop using Nearwell at any time by telling your care team. They can also end your access, for example when your care with them finishes.',
      ],
    },
  ],
};

export const privacyNotice = {
  title: 'Privacy notice',
  introduction: 'The healthcare provider that invited you is responsible for your information in Nearwell.',
  sections: [
    {
      heading: 'What is kept',
      paragraphs: [
        'Your name, date of birth, NHS number, email address, phone number and time zone.',
        'Your readings, answers, recovery progress, goals, diary, appointments and letters. Video visits are not recorded.',
      ],
    },
    {
      heading: 'Who can see it',
      paragraphs: [
        'You, and the clinicians in your care team. They do not see a questionnaire until you submit it.',
        'Views and changes are recorded. You can check them in Settings, under “Who has seen my record”.',
      ],
    },
    {
      heading: 'On your phone',
      paragraphs: [
        'A copy of your record is kept encrypted on your phone, so that you can use it offline. Signing out removes it, apart from anything still waiting to send.',
        'Notifications never include health details. Your fingerprint and face are checked by your phone and never reach Nearwell.',
      ],
    },
    {
      heading: 'If the app stops working',
      paragraphs: [
        'It may send a report of the kind of error, where in the app it happened and the app’s version. The report holds nothing about you or your health. Nearwell has no advertising or tracking.',
      ],
    },
    {
      heading: 'Your rights',
      paragraphs: [
        'You can correct your name and phone number, and export your readings, in Settings. Your record is kept after your access ends.',
        'Ask your healthcare provider for a full copy, to correct anything else, or how long they keep records. You can also complain to the Information Commissioner’s Office.',
      ],
    },
  ],
};
