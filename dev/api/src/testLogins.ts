export const TEST_LOGINS = {
  traveler: { email: 'ana@example.com', displayName: 'Ana', description: 'Traveler' },
  collaborator: { email: 'kai@example.com', displayName: 'Kai', description: 'Collaborator' },
  host: { email: 'host@example.com', displayName: 'Ines', description: 'Host' },
  moderator: { email: 'moderator@example.com', displayName: 'Rita', description: 'Moderator' },
};
