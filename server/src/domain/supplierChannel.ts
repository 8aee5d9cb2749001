/** The preferredChannel of a new supplier that names none. */
export function getDefaultChannel({
  phone,
  email,
}: {
  phone?: string | null;
  email?: string | null;
}): 'whatsapp' | 'email' {
  return email && !phone ? 'email' : 'whatsapp';
}
