/** "1 item", "1,200 items". */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${count.toLocaleString('en-US')} ${count === 1 ? singular : plural}`;
}

/** Joins the parts of a subtitle, skipping empty ones: "Version 4 | Jan 4". */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' | ');
}
