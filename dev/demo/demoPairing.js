export const DEMO_MAC = { id: '7C9E6679-7425-40DE-944B-E07FC1F90AE7', name: 'Studio MacBook Air' };

export const DEMO_PAIRING_LINK = `tunesift://pair?id=${DEMO_MAC.id}&name=${encodeURIComponent(DEMO_MAC.name)}&key=${'0'.repeat(64)}`;
