import type { settingsText as english } from "@/locales/en/settings";
import type { TurkishTranslation } from "@/locales/turkishTranslation";

export const settingsText: TurkishTranslation<typeof english> = {
  settings: {
    title: "Ayarlar",
    reminder: "HATIRLATMA",
    study: "ÇALIŞMA",
    language: "DİL",
    data: "VERİLERİN",
    about: "HAKKINDA",
    newPerDay: "Günlük yeni kelime",
    speechRate: "Okuma hızı",
    speechSample: "Örnek dinle",
    speechHint: "Ses yoksa ses düzeyine ve sessiz moda bak.",
    decrease: "Azalt: {{title}}",
    increase: "Artır: {{title}}",
    languages: {
      system: "Telefonun dili",
      tr: "Türkçe",
      en: "English",
    },
    dataHint: "Hesap olmadığı için yeni telefona yedek dosyasıyla geçersin.",
    reset: "Tüm ilerlemeyi sıfırla",
    resetTitle: "Tüm ilerleme sıfırlansın mı?",
    resetMessage:
      "Kutuların, tekrar geçmişin, etkinliğin ve serin silinir. Eklediğin kelimeler, açık paketlerin, sohbetlerin ve ayarların kalır. Bu işlem geri alınamaz.",
    resetConfirm: "Sıfırla",
    resetDoneTitle: "İlerleme sıfırlandı",
    resetDoneMessage: "Bütün kelimeler başa döndü.",
    version: "Beşkutu {{version}}",
  },
  reminder: {
    toggle: "Günlük hatırlatma",
    toggleHint: "Çalıştığın günlerde gelmez",
    time: "Saat",
    denied: "Beşkutu için bildirimler kapalı, bu yüzden hatırlatma da kapalı.",
    notification: {
      title: "Kutuların seni bekliyor",
      body: "Bugün birkaç dakika ayır, kelimelerin taze kalsın.",
      channelName: "Günlük hatırlatma",
    },
  },
  backup: {
    export: "Yedeği dışa aktar",
    import: "Yedeği içe aktar",
    exportFailed: "Dışa aktarılamadı",
    importFailed: "İçe aktarılamadı",
    steps: {
      exporting: "Yedeğin hazırlanıyor…",
      checking: "Dosya kontrol ediliyor…",
      restoring: "Verilerin geri yükleniyor…",
    },
    confirmTitle: "Verilerin bu yedekle değiştirilsin mi?",
    confirm: "Değiştir",
    confirmMessage:
      "{{date}} tarihli yedek\n\nBaşlanan kelime: {{startedWordCount, number}}\nEklediğin kelime: {{ownWordCount, number}}\nTekrar: {{reviewCount, number}}\nSohbet: {{chatCount, number}}\n\nUygulamadaki her şey bu yedekle değiştirilir. Bu işlem geri alınamaz.",
    importedTitle: "Yedek geri yüklendi",
    importedMessage: "Kelimelerin, ilerlemen ve ayarların yerinde.",
    preferencesPending:
      "Kelimelerin ve ilerlemen yerinde. Ayarların, Beşkutu'yu bir sonraki açışında uygulanacak.",
    errors: {
      tooLarge: "Dosya {{megabytes}} MB sınırını aşıyor.",
      unreadable:
        "Dosya okunamadı. Bu telefona yeniden kopyala. Düzenlediysen UTF-8 olarak kaydet.",
      empty: "Dosya boş.",
      notUtf8:
        "Dosya UTF-8 metni değil. Beşkutu'nun oluşturduğu dosyayı seç ya da dosyayı UTF-8 olarak yeniden kaydet.",
      notJson: "Bu bir JSON dosyası değil. Beşkutu'nun oluşturduğu dosyayı seç.",
      truncated: "Dosya yarım kalmış ya da bozulmuş. Bu telefona yeniden kopyala.",
      otherApp: "Bu dosya bir Beşkutu yedeği değil.",
      newerVersion:
        "Bu yedek Beşkutu'nun daha yeni bir sürümüyle alınmış. Önce uygulamayı güncelle.",
      invalidValue: "Dosyada eksik ya da geçersiz bir değer var: {{path}}",
      duplicateKey: "Dosyada aynı kayıt iki kez geçiyor: {{path}}",
      brokenReference: "Dosyadaki bir kaydın bağlı olduğu kayıt eksik: {{path}}",
    },
  },
};
