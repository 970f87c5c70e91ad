export const sync = {
  unreadableTitle: 'Some saved entries could not be read',
  unreadableMessage:
    'Anything that was waiting to send on this phone has not reached your team. Please enter it again.',
};
