/** The react-hook-form rules of a text field that needs more than white space. */
export const requireText = message => ({
  validate: text => text.trim() !== '' || message,
});
