/*
 * Terms that make a title segment a version tag. Each string is a comma-separated list, compared
 * after normalization; `*` stands for any further letters. The more often a term occurs in real
 * subtitles, the stricter the table that it belongs in.
 */

/** A tag at any position: "Live 1974; 2011 Remaster". */
export const ANYWHERE_TERMS = {
  english: `remaster*, re master*, remix*, rmx, version, versions, acoustic, unplugged,
    instrumental, karaoke, a cappella, a capella, acappella, acapella, re record*, rerecord*,
    demo, outtake, work in progress, bonus track, sped up, slowed, nightcore, radio edit,
    self cover, off vocal, backing track, studio recording, live recording, live session*`,
  spanish: 'remezcla, acústic*, maqueta, regrabad*',
  portuguese: 'versão, regravação',
  french: 'acoustique, instrumentale, réenregistr*',
  german: 'akustik*, akustisch*, neuaufnahme, fassung',
  italian: 'versione, rimasterizzat*, strumentale',
  dutch: 'versie, akoestisch*, geremasterd, instrumentaal',
  nordic: 'versjon, versio, akustisk*, akustinen, remastr*, útgáfa',
  polish: 'wersja, akustyczn*, zremasterowan*, instrumentaln*',
  czech: 'verze, verzia, akustick*',
  hungarian: 'verzió, változat, akusztikus',
  romanian: 'versiune*',
  turkish: 'versiyon*, enstrümantal, remiks',
  indonesian: 'versi',
  vietnamese: 'phiên bản',
  greek: 'έκδοση, εκτέλεση, ακουστικ*, ορχηστρικό, ρεμίξ',
  russian: 'версия, ремикс*, ремастер*, акустика, акустическ*, инструментал*, караоке, демо',
  ukrainian: 'версія, ремікс, акустичн*, інструментал*',
  arabic: 'ريمكس, ريميكس, نسخة',
  hebrew: 'רמיקס, גרסה, גרסת, גירסה, אקוסטי*',
  hindi: 'रीमिक्स, वर्जन, संस्करण, अनप्लग्ड, jhankar',
};

/** A tag at any position, in scripts that do not separate words. */
export const UNSPACED_TERMS = {
  japanese: `バージョン, ヴァージョン, リマスタ, リミックス, アコースティック, インストゥルメンタル,
    カラオケ, オフボーカル, セルフカバー, 弾き語り, 再録, 新録, ボーナストラック, tvサイズ`,
  korean: '버전, 리마스터, 리믹스, 어쿠스틱, 라이브, 반주',
  chinese: '版本, 伴奏, 混音, 不插电, 不插電, 纯音乐, 純音樂, 演唱会, 演唱會, 重制, 重製',
  thai: 'เวอร์ชัน, เวอร์ชั่น, รีมิกซ์, อะคูสติก, แสดงสด, เพลงประกอบ',
};

/** A tag as the last characters, in scripts that do not separate words: "粵語版". */
export const UNSPACED_SUFFIXES = {
  japanese: 'ライブ, ライヴ, ミックス, エディット, インスト, デモ, テイク, 録音',
  chinese: '版, 现场, 現場',
  latin: 'ver, mix, remix, version, live',
};

/** A tag as the last word, which a name precedes: "Harbor Club Mix". */
export const LAST_WORD_TERMS = {
  english: `mix, edit, dub, rework, refix, flip, bootleg, vip, ver, session, sessions, edition,
    recording, arrangement, rehearsal, soundcheck, reimagined, revisited, redux, mono, stereo`,
  spanish: 'mezcla, sesión',
  german: '*version, *fassung, *mix, *aufnahme, *mitschnitt',
  nordic: '*versjon, *versio, *versie, *inspelning, *opptak',
  slavic: 'miks, микс, мікс, кавер',
};

/** A tag as the first words, which a venue or a name follows: "Live at the Roxy". */
export const FIRST_WORD_TERMS = {
  english: `live at, live in, live from, live on, live with, live for the, live aid, live lounge,
    recorded at, recorded live, recorded in, in concert, arr, arranged by, arranged for,
    ost, mixed by, edit by, cover by`,
  spanish: `en vivo, en directo, en concierto, directo en, directo desde, live en, live desde,
    edición, mezcla de, primera fila`,
  portuguese: 'ao vivo, edição',
  french: 'en public, en concert, en live, live à, live au, live aux, enregistré, enregistrement',
  german: 'live aus, live im, live auf, live vom, live von, live beim, live bei, live am',
  italian: 'dal vivo, in concerto, live al, live da, live dal',
  dutch: 'live op, live uit, live vanuit',
  nordic: 'live på, live fra, live från, live i',
  polish: 'na żywo, live w, live z',
  turkish: 'canlı performans, canlı kayıt',
  greek: 'ζωντανή ηχογράφηση',
  russian: 'концертная запись, запись с концерта, концерт в, live в',
  hebrew: 'בהופעה, הופעה חיה',
};

/** A tag only when the segment holds nothing but these terms, qualifiers and numbers. */
export const STANDALONE_TERMS = {
  english: `live, edit, edited, mix, mixed, mono, stereo, single, radio, album, lp, ep, extended,
    original, explicit, clean, dirty, censored, uncensored, bonus, deluxe, cover, stripped, stripped back, early take, piano,
    orchestral, symphonic, strings, inst, mr, master, mastered, alternate, alternative, alt take,
    full length, tv size, short size, official, audio, video, lyric, lyrics, visualizer, mv, hq, hd,
    lofi, lo fi, reverb, speed up, reworked, unreleased, b side, hidden track, playback, male,
    hummed, quartet, guitar, female, duet, solo, first take, from the first take, from the vault, spotify singles, sad, ost, soundtrack`,
  spanish:
    'directo, vivo, oficial, sencillo, sinfónico, con banda, con mariachi, mariachi, banda, desenchufado',
  portuguese: 'voz e violão, faixa bônus',
  french: 'inédit, symphonique, maquette, piano voix, orchestre, quatuor à cordes',
  italian: 'originale, inedito, provino',
  nordic: 'livenä',
  polish: 'koncertowo',
  czech: 'živě, naživo, élő, uživo',
  turkish: 'canlı',
  greek: 'ζωντανά',
  russian: 'лайв, вживую, наживо, минус, минусовка, бонус трек',
  arabic: 'لايف, مباشر',
  hebrew: 'לייב',
  hindi: 'लाइव',
};

/** Words that may accompany a standalone term. */
export const QUALIFIER_TERMS = {
  english: `the, and, new, digital, digitally, studio, music, take, track, cut, only, us, uk, bbc,
    mtv, vocal, vocals, band, performance, concert, tour, inch, previously, non, motion picture`,
  other: 'et, y, und',
};

/** Subtitles that the tables above would mistake for tags. */
export const SUBTITLE_TERMS = {
  english: `live in the moment, live in the now, live in fear, live in me, live in you, live in my,
    live in your, live with me, live with you, live with it, live on forever, in the mix,
    continuous mix, continuous dj mix, version of`,
  other: `versión de mí, versión de ti, versão de mim, versão de você, version de moi,
    version de toi, versione di me, versione di te, version von mir, version von dir`,
};

/** Introduce the film, series or game that a song comes from: `From "Night Train"`. */
export const SOURCE_PREFIX_TERMS = {
  english: 'from, theme from, music from, as featured in, as heard in',
  romance: 'de, del, do, da, dal, dalla, du, bof, extrait de, extrait du, tratto da',
  germanic: 'aus, uit, fra, från',
  slavic: 'z, ze, из, з',
};

/** Identify a source that is not in quotes: "From the Motion Picture Night Train". */
export const SOURCE_MEDIUM_TERMS = {
  english: 'soundtrack, motion picture, film, movie, series, musical, video game',
  romance: 'película, banda sonora, filme, trilha sonora, bande originale, colonna sonora, série',
  slavic: 'filmu, serialu, к ф, фильма, кинофильма, сериала, мультфильма, фільму',
};

/** Name a source after its title, in scripts that do not separate words: "電影《夜車》主題曲". */
export const UNSPACED_SOURCE_SUFFIXES = {
  chinese: '主题曲, 主題曲, 片尾曲, 片头曲, 片頭曲, 插曲',
  japanese: '主題歌, 挿入歌, オープニングテーマ, エンディングテーマ',
};

/** Spellings of one tag word; an empty replacement drops the word. */
export const TAG_WORD_SYNONYMS = new Map([
  ['remastered', 'remaster'],
  ['rmx', 'remix'],
  ['inst', 'instrumental'],
  ['version', ''],
  ['ver', ''],
  ['by', ''],
  ['digital', ''],
  ['digitally', ''],
]);
