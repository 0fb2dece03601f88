rules_version = '2';

// The app never talks to Firestore. Cloud Functions are the only readers and
// writers, each under its caller's uid, and the Admin SDK bypasses these rules.
service cloud.firestore {
  match /databases/{database}/documents {
    match /{document=**} {
      allow read, write: if false;
    }
  }
}
