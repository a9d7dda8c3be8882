import Sound from 'react-native-sound';

// Playback sounds with the iPhone's silent switch on; `true` leaves other apps' audio playing.
Sound.setCategory('Playback', true);

const players = {
  good: new Sound('scan_good.wav', Sound.MAIN_BUNDLE),
  bad: new Sound('scan_bad.wav', Sound.MAIN_BUNDLE),
};

export const sound = {
  play(tone) {
    // A player ignores play() while it is playing, so it is rewound first.
    players[tone].stop(() => players[tone].play());
  },
};
