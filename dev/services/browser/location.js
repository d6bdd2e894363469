function getPosition() {
  return new Promise((resolve, reject) => {
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
      reject,
      { timeout: 15_000, maximumAge: 60_000 },
    );
  });
}

async function getPermission() {
  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  return state === 'prompt' ? 'undetermined' : state;
}

async function requestPermission() {
  try {
    await getPosition();
    return 'granted';
  } catch (error) {
    return error.code === error.PERMISSION_DENIED ? 'denied' : 'granted';
  }
}

export const location = { getPermission, requestPermission, getPosition };
