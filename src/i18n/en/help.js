export const help = {
  urgentTitle: 'Nearwell is not for emergencies',
  urgentMessage:
    'If you are worried about your health, contact your healthcare provider directly. Out of hours, call 111. In an emergency, call 999.',
  callEmergency: 'Call 999',
  callUrgent: 'Call 111',
  careTeam: 'Your care team',
  careTeamMessage: 'What you send in Nearwell is not read straight away.',
  careTeamWithoutPhone: 'Use the phone number on your last letter from the clinic.',
  commonQuestions: 'Common questions',
  questions: {
    signedOut: [
      {
        question: 'How do I get an account?',
        answer:
          'Your care team invites you. The invitation has a code and a temporary password. Choose “I have an invitation” and enter them within 14 days.',
      },
      {
        question: 'My invitation does not work',
        answer:
          'An invitation works once. If you have already used it, sign in with your email and password. Otherwise ask your care team to resend it.',
      },
      {
        question: 'I have forgotten my password',
        answer: 'Choose “Forgot your password?” and we will email you a code to set a new one.',
      },
    ],
    patient: [
      {
        question: 'When does my team see my readings?',
        answer:
          'A reading reaches your team as soon as it says “Sent”. It says “Seen” once someone has reviewed it. Do not wait for that if you feel unwell.',
      },
      {
        question: 'Can I use Nearwell without the internet?',
        answer:
          'Yes. You can add readings, goals and diary entries, and read your letters and plan. What you add is sent when you next open Nearwell with a connection.',
      },
      {
        question: 'I entered a reading by mistake',
        answer: 'Open the reading from Monitoring and mark it as entered in error. Then add the correct one.',
      },
      {
        question: 'How do I change an appointment?',
        answer:
          'Open it from Appointments. You can cancel or ask for another time until 24 hours before it starts. After that, phone your clinic.',
      },
      {
        question: 'How do I join a video visit?',
        answer:
          'Open the appointment and choose Join, from 10 minutes before it starts. Stay in the waiting room until your clinician lets you in.',
      },
      {
        question: 'Why does Nearwell lock?',
        answer:
          'It locks when you have been away from it for 5 minutes, to keep your record private. Anything you were typing is kept. Unlock it with your phone’s passcode, your password, or your fingerprint or face.',
      },
      {
        question: 'Who can see my record?',
        answer: 'Only clinicians in your care team. Settings shows who has seen it and when.',
      },
    ],
    clinician: [
      {
        question: 'What appears on the worklist?',
        answer:
          'Flagged readings that nobody has reviewed, patients who have stopped sending readings, unread questionnaire answers and requests to reschedule.',
      },
      {
        question: 'What does “Not live” mean?',
        answer:
          'The connection has dropped, so new readings will not appear until it returns. Nearwell reconnects and catches up by itself.',
      },
      {
        question: 'A patient cannot sign in',
        answer:
          'If they have not set up their account, resend the invitation from their record. If they have, they can choose “Forgot your password?” in the app.',
      },
      {
        question: 'Why was I signed out?',
        answer: 'In a browser, Nearwell signs you out after 15 minutes without activity, except during a video visit.',
      },
      {
        question: 'Can patients see that I opened their record?',
        answer: 'Yes. Views and changes are recorded with your name and the time. Your review notes are not shown.',
      },
    ],
  },
};
