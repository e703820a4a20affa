export const CONTROL_ROLES = ['button', 'link', 'tab', 'radio'];

/**
 * Returns a pattern for accessible names that start with the words of `name`, after an optional
 * list number. A RegExp is returned unchanged.
 */
export function createNamePattern(name) {
  if (typeof name !== 'string') return name;
  const escapedName = name.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
  return new RegExp(`^(\\d+ )?${escapedName}(?![\\wáéíóúñ])`);
}
