import { errors } from '../errors/index.js';

export const MAX_ASSIGNED_RESOURCE_COUNT = 50;

// These hosts serve web pages, which a media player cannot open.
const VIDEO_PAGE_HOST_PATTERN = /^((www|m)\.)?(youtube\.com|youtube-nocookie\.com|youtu\.be|vimeo\.com)$/;

function parseVideoUrl(text) {
  const url = URL.parse(text?.trim() ?? '');
  const createError = (message, detail) => errors.fieldInvalid('fileUrl', message, detail);

  if (url?.protocol !== 'https:') {
    throw createError('Enter the full address, starting with https://', 'fileUrl is not an absolute HTTPS URL');
  }
  if (url.username || url.password) {
    throw createError('Use an address without a user name or password', 'fileUrl contains credentials');
  }
  if (VIDEO_PAGE_HOST_PATTERN.test(url.hostname)) {
    throw createError(
      'YouTube and Vimeo pages cannot be played here. Enter the address of the video file, such as an MP4.',
      `fileUrl host ${url.hostname} serves web pages, not media files`,
    );
  }
  return url.href;
}

/** The columns of a resource of `kind`. Fields of `content` that belong to another kind are ignored. */
export function parseResourceContent(kind, content) {
  const body = content.body?.trim() || null;

  if (kind === 'article' && !body) {
    throw errors.fieldInvalid('body', 'Write the article', 'body is required for kind article');
  }
  if (kind === 'pdf' && !content.fileId) {
    throw errors.fieldInvalid('fileId', 'Choose a PDF', 'fileId is required for kind pdf');
  }
  return {
    body,
    fileId: kind === 'pdf' ? content.fileId.toLowerCase() : null,
    title: content.title.trim(),
    videoUrl: kind === 'video' ? parseVideoUrl(content.fileUrl) : null,
  };
}
