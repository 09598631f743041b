/** Joins the details that an edition has, as in "Can Yayınları · 2019". */
export function joinDetails(...details: (string | number | null)[]): string {
  return details.filter(Boolean).join(' · ');
}
