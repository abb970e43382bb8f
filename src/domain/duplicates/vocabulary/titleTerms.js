// The notation is that of versionTags.js.

/** Words that number the parts of a work. */
export const PART_TERMS = {
  english: 'part, parts, pt, pts, chapter, act, vol, volume, movement, mvt, episode',
  other: 'parte, partie, teil, deel, del, osa, część, cz, bölüm, часть, частина, μέρος, capítulo',
};

/** A title of only these terms and numbers names a role on its album, not a song. */
export const GENERIC_TERMS = {
  english: `intro, introduction, outro, interlude, intermission, skit, untitled, unknown, no title,
    track, audio track, audiotrack, hidden track, bonus track, prologue, epilogue, prelude,
    postlude, overture, finale, reprise, coda, segue, medley, theme, theme music, theme song, background score, main theme, love theme,
    title theme, title track, title song, main title, main titles, end title, end titles, credits, end credits,
    opening credits, opening titles, opening, ending, instrumental, freestyle, improvisation, jam,
    applause, encore, banter, tuning, band introduction*, band intro*, drum solo, guitar solo,
    bass solo, dialogue, commentary, interview, silence, new recording, voice memo`,
  spanish: `introducción, interludio, preludio, prólogo, epílogo, obertura, sin título, pista,
    presentación, popurrí`,
  portuguese: 'introdução, abertura, vinheta, pot pourri, potpourri, sem título, faixa',
  french: 'ouverture, sans titre, piste, générique, générique de fin',
  german:
    'einleitung, vorspiel, zwischenspiel, ouvertüre, prolog, epilog, ohne titel, titel, kapitel',
  italian: 'introduzione, intermezzo, senza titolo, traccia, titoli, titoli di coda',
  dutch: 'zonder titel, naamloos, nummer',
  nordic: 'spår, spor, raita, utan titel, uten tittel, uden titel, nimetön, mellanspel',
  polish: 'wstęp, bez tytułu, utwór, ścieżka',
  czech: 'úvod, předehra, mezihra, bez názvu, stopa, skladba',
  hungarian: 'bevezető, nyitány, közjáték, cím nélkül',
  romanian: 'introducere, uvertură, fără titlu',
  indonesian: 'pembuka, penutup, tanpa judul',
  turkish: 'giriş, isimsiz, adsız, parça',
  greek: 'εισαγωγή, χωρίς τίτλο',
  russian:
    'интро, аутро, вступление, интерлюдия, скит, пролог, эпилог, без названия, трек, дорожка',
  ukrainian: 'вступ, інтро, інтерлюдія, епілог, без назви, доріжка',
  arabic: 'مقدمة, خاتمة, بدون عنوان, مقطع',
  hebrew: 'פתיחה, הקדמה, ללא שם, רצועה',
  japanese:
    'イントロ, アウトロ, インタールード, 無題, トラック, 序曲, プロローグ, エピローグ, メインテーマ, mc',
  korean: '인트로, 아웃트로, 인터루드, 무제, 트랙, 프롤로그, 에필로그',
  chinese: '前奏, 间奏, 間奏, 尾声, 尾聲, 无题, 未命名, 曲目, 音轨, 音軌',
  chapters: `chapitre, capitolo, hoofdstuk, kapittel, luku, rozdział, kapitola, fejezet, capitolul,
    folge, bab, chương, глава, розділ, κεφάλαιο, الفصل, פרק, अध्याय, 第*章, 第*話, 第*集, 第*幕`,
  movements: `allegr*, andant*, adagi*, largo, larghetto, lento, grave, moderato, presto,
    prestissimo, vivace, scherzo, rondo, rondeau, menuet*, minuet*, aria, recitativ*, chorale,
    fugue, fuga, allemande, courante, sarabande, gavotte, bourrée, gigue, variation, variatio`,
};

/** Words that may accompany a generic term: "Allegro ma non troppo". */
export const GENERIC_QUALIFIER_TERMS = {
  english: 'the, and, no',
  movements: `ma non troppo, ma non tanto, molto, assai, con brio, con moto, con fuoco, poco, un, e,
    di, cantabile, sostenuto, maestoso, espressivo, grazioso, agitato, spiritoso, trio, tempo`,
};

/** Introduce guests at the start of a segment: "(Duet With Mara Voss)". */
export const GUEST_PREFIX_TERMS = {
  english: 'duet with',
  other: `en duo avec, dueto con, part, participação especial, gościnnie, gość, при участии, уч`,
};

/** Introduce guests only in lower case: "(with Mara Voss)", but not "(With Both Hands)". */
export const GUEST_PREPOSITION_TERMS = {
  english: 'with, w',
  other: 'con, com, avec, mit, met, med',
};

/** After a guest prefix, these words begin a subtitle: "(With You)", "(con brio)". */
export const NON_NAME_TERMS = {
  english: `me, you, u, ya, him, her, us, them, it, my, your, his, our, a, an, no, all, every*,
    love, this, that, or, some*, of`,
  romance: `tu, tus, mi, mis, ti, te, él, ella, un, una, amor, amore, você, toi, moi, elle, lui,
    brio, moto, fuoco`,
  germanic: 'dir, mir, dich, uns, jou, mij, dig, mig, deg, meg',
};

/** Artist names that stand for a missing value. */
export const PLACEHOLDER_ARTIST_TERMS = {
  english: 'unknown, unknown artist, no artist, various, various artists, va',
  romance: `artista desconocido, varios artistas, artista desconhecido, artiste inconnu,
    artistes divers, multi interprètes, artista sconosciuto, artisti vari, artist necunoscut`,
  germanic: `unbekannter künstler, unbekannter interpret, verschiedene interpreten,
    onbekende artiest, okänd artist, ukjent artist, ukendt kunstner`,
  slavic: `nieznany wykonawca, różni wykonawcy, neznámý interpret, неизвестный исполнитель,
    разные исполнители, невідомий виконавець, різні виконавці`,
  other: `tuntematon esittäjä, ismeretlen előadó, άγνωστος καλλιτέχνης, artis tidak dikenal,
    nghệ sĩ không xác định, فنان غير معروف, אמן לא ידוע, अज्ञात कलाकार, ศิลปินที่ไม่รู้จัก`,
  turkish: 'bilinmeyen sanatçı, çeşitli sanatçılar',
  eastAsian: '不明なアーティスト, 알 수 없는 아티스트, 未知艺术家, 未知歌手, 未知藝人, 群星',
};
