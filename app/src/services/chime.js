import { createAudioPlayer } from 'expo-audio';
import sound from '../../assets/new-ticket.wav';

let player;

export async function playChime() {
  player ??= createAudioPlayer(sound);
  await player.seekTo(0);
  player.play();
}
