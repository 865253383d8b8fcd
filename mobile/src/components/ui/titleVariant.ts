/** A longer title, such as a plan's name, would take three lines in the `title` variant. */
const MAX_LARGE_TITLE_LENGTH = 36;

export function getTitleVariant(title: string): 'title' | 'section' {
  return title.length > MAX_LARGE_TITLE_LENGTH ? 'section' : 'title';
}
