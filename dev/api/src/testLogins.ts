export const TEST_LOGINS = {
  traveler: { email: 'ana@example.com', displayName: 'Ana', description: 'Traveler' },
  collaborator: { email: 'kai@example.com', displayName: 'Kai', description: 'Collaborator' },
};
