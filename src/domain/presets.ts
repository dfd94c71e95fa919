// Every preset is Emoji 13 or older, so that every supported phone can draw it.
function splitEmoji(rows: string): string[] {
  return rows.trim().split(/\s+/);
}

export const AVATARS = splitEmoji(`
  🦊 🐼 🦄 🦁 🐯 🐨
  🐰 🐻 🐸 🐵 🐱 🐶
  🐧 🦉 🐢 🐙 🐳 🦋
  🐞 🐝 🦖 🦔 🚀 🌈
`);

export const MISSION_ICONS = splitEmoji(`
  ⭐ 🪥 🛁 🧼 🚽 👕
  👟 🛏️ 🧸 🧺 🧹 🍽️
  🥦 🎒 📖 ✏️ 🎹 🐱
  🐶 🪴 ♻️ 💧 ⚽ 💛
  😴 🚿 💇 🧦 🧥 🧤
  👖 🥣 🍎 🥪 🍳 🧽
  🗑️ 📚 🧮 🎨 🚲 🐟
  🤝 🙏 🧘 📵 ⏰ 🌙
`);

export const REWARD_ICONS = splitEmoji(`
  🎁 🎂 🎬 🦒 🎲 📖
  🌳 🧺 🥞 🍦 🍕 🎨
  🚲 🏊 ⛺ 🌙 💃 🧩
  🎮 🎠 🎳 🧸 🎈 ⭐
`);

export const DEFAULT_AVATAR = '🦊';
export const DEFAULT_MISSION_ICON = '⭐';
export const DEFAULT_REWARD_ICON = '🎁';
