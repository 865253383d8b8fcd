from dev.settings import *  # noqa: F403

ROOT_URLCONF = "config.urls"
EMAIL_CODE_AUTHENTICATOR = "accounts.email_codes.EmailCodeAuthenticator"
PLAN_GENERATOR = "dev.fake_plan_generator.FakePlanGenerator"
SUBSTEP_GENERATOR = "dev.fake_substep_generator.FakeSubstepGenerator"
SPEECH_SYNTHESIZER = "dev.espeak_synthesizer.EspeakSynthesizer"
FAKE_MODEL_DELAY_SECONDS = 0
APPLE_SIGN_IN_CLIENT = "dev.fake_apple_client.FakeAppleSignInClient"
