//! Everything that `JWT_SECRET` authenticates: session and unsubscribe tokens, stored sign-in codes and rate-limit ids.

use hmac::{Hmac, KeyInit, Mac};
use jsonwebtoken::{Algorithm, DecodingKey, EncodingKey, Header, Validation};
use secrecy::{ExposeSecret, SecretString};
use serde::{Deserialize, Serialize, de::DeserializeOwned};
use sha2::Sha256;

use crate::{
    error::{ApiError, ApiResult, StartupError},
    values::{Email, Id, SignInCode},
};

/// A token has no expiry of its own: it is valid while its session row exists and is in use.
/// It names its workspace and member, so that a 401 can state which of them is gone.
#[derive(Debug, Clone, Copy, Serialize, Deserialize)]
pub struct Claims {
    #[serde(rename = "sub")]
    pub user_id: Id,
    #[serde(rename = "sid")]
    pub session_id: Id,
    #[serde(rename = "wid")]
    pub workspace_id: Id,
    #[serde(rename = "mid")]
    pub member_id: Id,
}

pub struct TokenKeys {
    encoding_key: EncodingKey,
    decoding_key: DecodingKey,
    validation: Validation,
    code_mac: Hmac<Sha256>,
    rate_limit_mac: Hmac<Sha256>,
}

impl TokenKeys {
    pub fn new(secret: &SecretString) -> Result<Self, StartupError> {
        Self::from_bytes(secret.expose_secret().as_bytes()).map_err(|error| {
            StartupError::for_variable("JWT_SECRET", format!("is invalid: {error}"))
        })
    }

    fn from_bytes(secret: &[u8]) -> Result<Self, Box<dyn std::error::Error>> {
        let mut validation = Validation::new(Algorithm::HS256);
        validation.validate_exp = false;
        validation.required_spec_claims.clear();
        Ok(Self {
            encoding_key: EncodingKey::from_secret(secret)?,
            decoding_key: DecodingKey::from_secret(secret)?,
            validation,
            // The prefixes separate these HMACs from token signatures, which use the same key.
            code_mac: Hmac::new_from_slice(secret)?.chain_update("sign-in code\0"),
            rate_limit_mac: Hmac::new_from_slice(secret)?.chain_update("rate limit\0"),
        })
    }

    pub fn encode_token(&self, claims: &impl Serialize) -> ApiResult<String> {
        jsonwebtoken::encode(&Header::new(Algorithm::HS256), claims, &self.encoding_key)
            .map_err(|error| ApiError::Internal(format!("encoding a token failed: {error}")))
    }

    pub fn decode_token<T: DeserializeOwned>(&self, token: &str) -> ApiResult<T> {
        jsonwebtoken::decode(token, &self.decoding_key, &self.validation)
            .map(|data| data.claims)
            .map_err(|_| ApiError::session_expired())
    }

    pub fn compute_code_hmac(&self, email: &Email, code: &SignInCode) -> Vec<u8> {
        self.build_code_mac(email, code)
            .finalize()
            .into_bytes()
            .to_vec()
    }

    /// Compares in constant time.
    pub fn verify_code_hmac(&self, email: &Email, code: &SignInCode, code_hmac: &[u8]) -> bool {
        self.build_code_mac(email, code)
            .verify_slice(code_hmac)
            .is_ok()
    }

    /// Returns an id for `subject` from which the addresses in it cannot be recovered.
    pub fn compute_rate_limit_id(&self, subject: &str) -> Vec<u8> {
        let mac = self.rate_limit_mac.clone().chain_update(subject);
        mac.finalize().into_bytes().to_vec()
    }

    fn build_code_mac(&self, email: &Email, code: &SignInCode) -> Hmac<Sha256> {
        self.code_mac
            .clone()
            .chain_update(code.as_str())
            .chain_update(email.as_str())
    }
}
