export function SavedTripSection() {
  return null;
}
