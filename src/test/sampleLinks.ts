/** Gives `profile` one link for each of `fieldSets`; a link's id is its title. */
export function addLinks(state, profile, fieldSets) {
  const defaults = { url: 'https://bakery.example/', starred: false, startsAt: null, endsAt: null };
  for (const [position, fields] of fieldSets.entries()) {
    state.links.push({ ...defaults, id: fields.title, profileId: profile.id, position, ...fields });
  }
}
