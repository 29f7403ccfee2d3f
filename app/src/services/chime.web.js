import { Asset } from 'expo-asset';
import sound from '../../assets/new-ticket.wav';

/** Rejects until the page has been touched, which expo-audio's web player would not tell us. */
export const playChime = () => new Audio(Asset.fromModule(sound).uri).play();
