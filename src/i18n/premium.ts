import { defineStrings } from './defineStrings';

export const premium = defineStrings({
  en: {
    title: 'Premium',
    storeNames: { ios: 'the App Store', android: 'Google Play' },
    deviceNames: { ios: 'iPhone and iPad', android: 'Android devices' },
    headline: 'Your desk, everywhere',
    tagline: 'Always in sync, arranged your way.',
    ownedHeadline: 'Premium is yours',
    ownedTagline: 'Thank you for supporting Fudebako.',
    benefits: {
      sync: {
        title: 'Sync your {{devices}}',
        message:
          'Memos, checklists, sheets and more follow you, even to a new phone.',
      },
      menu: {
        title: 'Arrange your menu',
        message:
          'Put your favourite tools first and hide the ones you never use.',
      },
      privacy: {
        title: 'Still private',
        message:
          'Everything goes through your own {{provider}}. We never see it.',
      },
    },
    terms: 'Pay once and keep it. No subscription.',
    unlockFor: 'Unlock for {{price}}',
    unlock: 'Unlock Premium',
    restore: 'Restore',
    restorePurchase: 'Restore purchase',
    loadingPrice: 'Getting the price…',
    pendingTitle: 'Payment pending.',
    pendingMessage: 'Premium unlocks once {{store}} confirms it.',
    refundTitle: 'Premium has ended.',
    refundMessage:
      'The purchase was refunded or is no longer on this account. Sync is off, and your data is still here.',
    results: {
      owned: 'Your purchase is restored',
      notOwned:
        'Nothing to restore. Check that {{store}} is using the account that bought Premium.',
      pending: 'Your payment is waiting to be confirmed',
      revoked: 'This purchase was refunded, so it cannot be restored.',
      cancelled: 'Cancelled. You have not been charged.',
      unreachable: 'Could not reach {{store}}. Check your connection.',
      unavailable:
        'Premium cannot be bought from {{store}} on this phone. Check your account and purchase restrictions.',
      failed: 'Something went wrong with {{store}}. Try again in a moment.',
    },
    menuEditor: {
      title: 'Edit menu',
      description: 'Reorder or hide tools',
      hint: 'Drag to reorder. A hidden tool keeps its data.',
      visibleCount: '{{visibleCount}} of {{totalCount}} tools shown',
      lastTool: 'Keep at least one tool on the menu.',
      restoreDefaults: 'Restore defaults',
      defaultsRestored: 'Default menu restored',
    },
  },
  ja: {
    title: 'プレミアム',
    storeNames: { ios: 'App Store', android: 'Google Play' },
    deviceNames: { ios: 'iPhoneとiPad', android: 'Android端末間' },
    headline: 'いつもの机を、どこでも',
    tagline: '自動で同期。メニューも自分好みに。',
    ownedHeadline: 'プレミアムをご利用中',
    ownedTagline: 'ご購入ありがとうございます。',
    benefits: {
      sync: {
        title: '{{devices}}で同期',
        message: 'メモも表も、新しい端末へ。',
      },
      menu: {
        title: 'メニューを自由に編集',
        message: '使うツールだけを好きな順に。',
      },
      privacy: {
        title: 'プライバシーはそのまま',
        message: 'ご自身の{{provider}}に保存。',
      },
    },
    terms: '買い切り・月額料金なし',
    unlockFor: '{{price}}で購入',
    unlock: 'プレミアムを購入',
    restore: '購入を復元',
    restorePurchase: '購入を復元',
    loadingPrice: '価格を確認中…',
    pendingTitle: 'お支払いの確認待ちです。',
    pendingMessage: '{{store}}で確認されると、自動で有効になります。',
    refundTitle: 'プレミアムが終了しました。',
    refundMessage:
      '返金されたか、このアカウントに購入履歴がありません。同期はオフになりましたが、データは残っています。',
    results: {
      owned: '購入を復元しました',
      notOwned:
        '復元できる購入がありません。購入時のアカウントで{{store}}を使用しているかご確認ください。',
      pending: 'お支払いの確認を待っています',
      revoked: 'この購入は返金済みのため、復元できません。',
      cancelled: 'キャンセルしました。料金はかかりません。',
      unreachable: '{{store}}に接続できません。\n通信環境をご確認ください。',
      unavailable:
        'この端末では{{store}}から購入できません。アカウントと購入制限の設定をご確認ください。',
      failed: '{{store}}で問題が発生しました。しばらくしてからお試しください。',
    },
    menuEditor: {
      title: 'メニューを編集',
      description: 'ツールの並べ替えと非表示',
      hint: 'ドラッグで移動。隠してもデータは残ります。',
      visibleCount: '{{totalCount}}個中{{visibleCount}}個を表示',
      lastTool: 'ツールは1つ以上表示してください。',
      restoreDefaults: '初期設定に戻す',
      defaultsRestored: 'メニューを初期設定に戻しました',
    },
  },
});
