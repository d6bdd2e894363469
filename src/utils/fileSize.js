const KILOBYTE = 1024;
const MEGABYTE = KILOBYTE * KILOBYTE;

/** "48 KB", "2.5 MB". */
export function formatFileSize(sizeBytes) {
  return sizeBytes < MEGABYTE
    ? `${Math.ceil(sizeBytes / KILOBYTE)} KB`
    : `${(sizeBytes / MEGABYTE).toFixed(1)} MB`;
}
