/** Nothing where the text holds words or several numbers, which a person had better read. */
export function numberToDial(phone: string): string | undefined {
  const digits = phone.replace(/^(\+\d+)\s*\(0\)/, '$1').replace(/[\s()./-]/g, '');
  return /^\+?\d{3,15}$/.test(digits) ? digits : undefined;
}
