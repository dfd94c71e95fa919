import type { Language } from '../services/types';

export const AGE_GROUPS = ['3–5', '6–7', '8–10'] as const;
export type AgeGroup = (typeof AGE_GROUPS)[number];

export type Suggestion = { icon: string } & Record<Language, string>;

export const MISSION_SUGGESTIONS: Record<AgeGroup, Suggestion[]> = {
  '3–5': [
    { icon: '🪥', en: 'Brush teeth', fr: 'Se brosser les dents' },
    { icon: '👕', en: 'Get dressed', fr: 'S’habiller' },
    { icon: '🧸', en: 'Tidy up toys', fr: 'Ranger ses jouets' },
    { icon: '🧼', en: 'Wash hands', fr: 'Se laver les mains' },
    { icon: '👟', en: 'Put on shoes', fr: 'Mettre ses chaussures' },
    { icon: '🚽', en: 'Toilet before bed', fr: 'Pipi avant le dodo' },
    { icon: '🥦', en: 'Taste everything', fr: 'Goûter à tout' },
    { icon: '🙏', en: 'Say please and thank you', fr: 'Dire s’il te plaît et merci' },
    { icon: '🧥', en: 'Hang up my coat', fr: 'Accrocher son manteau' },
    { icon: '😴', en: 'Stay in my bed', fr: 'Rester dans son lit' },
  ],
  '6–7': [
    { icon: '🛏️', en: 'Make the bed', fr: 'Faire son lit' },
    { icon: '🎒', en: 'Pack bag', fr: 'Préparer son cartable' },
    { icon: '🍽️', en: 'Set the table', fr: 'Mettre la table' },
    { icon: '📖', en: 'Read for 10 minutes', fr: 'Lire 10 minutes' },
    { icon: '🧺', en: 'Clothes in the basket', fr: 'Mettre son linge au panier' },
    { icon: '🐱', en: 'Feed the pet', fr: 'Nourrir notre animal' },
    { icon: '🪴', en: 'Water the plants', fr: 'Arroser les plantes' },
    { icon: '💇', en: 'Brush my hair', fr: 'Se coiffer' },
    { icon: '💛', en: 'Do something kind', fr: 'Rendre un service' },
    { icon: '🧦', en: 'Lay out tomorrow’s clothes', fr: 'Préparer ses habits' },
  ],
  '8–10': [
    { icon: '✏️', en: 'Do my homework', fr: 'Faire ses devoirs' },
    { icon: '🚿', en: 'Take a shower', fr: 'Prendre sa douche' },
    { icon: '🧽', en: 'Clear the table', fr: 'Débarrasser la table' },
    { icon: '🧹', en: 'Tidy my room', fr: 'Ranger sa chambre' },
    { icon: '🎹', en: 'Practise my instrument', fr: 'Travailler son instrument' },
    { icon: '🥪', en: 'Make my snack', fr: 'Préparer son goûter' },
    { icon: '♻️', en: 'Sort the recycling', fr: 'Trier les déchets' },
    { icon: '📵', en: 'Screens off on time', fr: 'Éteindre les écrans à l’heure' },
    { icon: '⏰', en: 'Get up with my alarm', fr: 'Se lever avec son réveil' },
    { icon: '🍳', en: 'Help with dinner', fr: 'Aider à préparer le repas' },
  ],
};

export const REWARD_SUGGESTIONS: (Suggestion & { cost: number })[] = [
  { icon: '📖', cost: 5, en: 'One more story', fr: 'Une histoire de plus' },
  { icon: '💃', cost: 5, en: 'Kitchen dance party', fr: 'Une boum dans le salon' },
  { icon: '🎲', cost: 10, en: 'Board game night', fr: 'Une soirée jeux' },
  { icon: '🎂', cost: 15, en: 'Bake a cake', fr: 'Faire un gâteau' },
  { icon: '🥞', cost: 15, en: 'Pancake breakfast', fr: 'Une soirée crêpes' },
  { icon: '🎬', cost: 20, en: 'Pick the family film', fr: 'Choisir le film' },
  { icon: '🚲', cost: 20, en: 'Bike ride together', fr: 'Une balade à vélo' },
  { icon: '🧺', cost: 25, en: 'Picnic in the park', fr: 'Un pique-nique au parc' },
  { icon: '⛺', cost: 30, en: 'Camp in the living room', fr: 'Camper dans le salon' },
  { icon: '🦒', cost: 60, en: 'Trip to the zoo', fr: 'Une sortie au zoo' },
];
