export const letters = {
  files: {
    choose: 'Choose a PDF',
    download: 'Download',
    hint: 'Up to 10 MB',
    remove: 'Remove {{name}}',
    saved: {
      browser: 'Downloaded {{name}}',
      chosenDirectory: 'Saved {{name}}',
      filesApp: 'Saved {{name}} in the Files app, in the Nearwell folder',
    },
    share: 'Share',
    stillUploading: 'Wait for the PDF to finish uploading',
    tooLarge: 'This file is {{size}}. Choose a PDF of up to 10 MB.',
    uploading: 'Uploading',
  },
};
