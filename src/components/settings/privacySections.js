import { isAppleMusic } from '../../domain/providers';

// docs/privacy.md names the code behind each statement. Change both together.

const REMINDERS_PARAGRAPH =
  'Reminders are scheduled on the phone. They never pass through a server.';

const CLEARING_PARAGRAPH =
  '“Clear local data” in Settings removes your decisions, bookmarks, stats, settings and the saved song list. It keeps today’s action count and your Pro status, and never touches your music.';

const APPLE_MUSIC_SECTIONS = [
  {
    title: 'What stays on your iPhone',
    paragraphs: [
      'A copy of your song list, your decisions, bookmarks, stats and settings. Your Pro status is in the keychain.',
      'Your decisions and settings are left out of iCloud and computer backups, so a new or restored iPhone starts afresh. Songs you sorted out are found again in the playlist, and Pro returns through the App Store.',
    ],
  },
  {
    title: 'What goes to Apple',
    paragraphs: [
      'To get previews, artwork and song details, Tunesift sends the songs’ Apple Music ids to Apple.',
      'The sort-out playlist and the songs you love are saved to your Apple Music account, just as if you had used the Music app.',
      'The App Store handles purchases, and Siri handles what you say. Tunesift never receives your payment details or your voice. Apple’s own privacy policy covers these services.',
    ],
  },
  {
    title: 'Watch, Mac and reminders',
    paragraphs: [
      'Your watch and your Mac exchange the current song and your choices with this iPhone. The Mac link is encrypted, uses your local network and works only after you pair it.',
      REMINDERS_PARAGRAPH,
    ],
  },
  {
    title: 'Removing your data',
    paragraphs: [
      CLEARING_PARAGRAPH,
      'It leaves the cached artwork and song details, which iOS clears when space is low, and the ids of the playlists that Tunesift made. Deleting the app removes those too.',
      'The keychain can outlast the app. It holds only your Pro status and the key of each paired Mac, which unpairing removes.',
    ],
  },
];

const DEVICE_FILES_SECTIONS = [
  {
    title: 'What stays on your phone',
    paragraphs: [
      'A copy of your song list, your decisions, bookmarks, stats, settings and Pro status.',
      'They are left out of backups and phone-to-phone transfers, so a new phone starts afresh. Pro returns through Google Play.',
    ],
  },
  {
    title: 'Your music files',
    paragraphs: [
      'Tunesift reads the music files on this phone for their details, artwork and previews. It never uploads, edits or deletes them.',
      'The sort-out playlist is a file in your Music folder, and Love marks a song as a favourite on this phone. Other music apps can see both.',
    ],
  },
  {
    title: 'What goes to Google',
    paragraphs: [
      'Google Play handles purchases, and your assistant handles what you say. Tunesift never receives your payment details or your voice. Google’s own privacy policy covers these services.',
    ],
  },
  {
    title: 'Voice and reminders',
    paragraphs: [
      'Sorting by voice needs notification access, which is how Android shares the song that another app is playing. Tunesift reads no notifications.',
      REMINDERS_PARAGRAPH,
    ],
  },
  {
    title: 'Removing your data',
    paragraphs: [
      CLEARING_PARAGRAPH,
      'It leaves cached artwork, which Android clears when space is low, and the names and ids of the playlists that Tunesift made. Uninstalling removes everything except the playlist and your favourites.',
    ],
  },
];

export function listPrivacySections(capabilities) {
  return isAppleMusic(capabilities) ? APPLE_MUSIC_SECTIONS : DEVICE_FILES_SECTIONS;
}
