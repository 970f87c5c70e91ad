export function createFakeMailer({ onSend } = {}) {
  const messages = [];

  return {
    listMessagesTo: (address) => messages.filter((message) => message.to === address),
    async sendMail(message) {
      messages.push(message);
      onSend?.(message);
    },
  };
}
