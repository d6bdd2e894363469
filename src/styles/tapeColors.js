/** The bands of the length tape. They match the physical tape in both themes. */
export const TAPE_COLORS = {
  gray: '#9E9E9E',
  pink: '#F48FB1',
  red: '#E53935',
  purple: '#8E44AD',
  yellow: '#FDD835',
  white: '#FFFFFF',
  blue: '#1E78D6',
  orange: '#FB8C00',
  green: '#2E9E4F',
};
