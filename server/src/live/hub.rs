//! Fan-out of changes to this instance's sockets.

use std::collections::HashMap;
use std::sync::{Mutex, MutexGuard, PoisonError};

use tokio::sync::broadcast;
use uuid::Uuid;

use super::Change;

const CHANNEL_CAPACITY: usize = 16;

#[derive(Default)]
pub struct EventHub {
    senders: Mutex<HashMap<Uuid, broadcast::Sender<Change>>>,
}

pub struct Subscription<'a> {
    hub: &'a EventHub,
    group_id: Uuid,
    receiver: broadcast::Receiver<Change>,
}

impl EventHub {
    pub fn subscribe(&self, group_id: Uuid) -> Subscription<'_> {
        let receiver = self
            .lock_senders()
            .entry(group_id)
            .or_insert_with(|| broadcast::Sender::new(CHANNEL_CAPACITY))
            .subscribe();
        Subscription { hub: self, group_id, receiver }
    }

    pub fn send_to_group(&self, group_id: Uuid, change: Change) {
        if let Some(sender) = self.lock_senders().get(&group_id) {
            sender.send(change).ok();
        }
    }

    pub fn send_to_all(&self, change: Change) {
        for sender in self.lock_senders().values() {
            sender.send(change).ok();
        }
    }

    fn lock_senders(&self) -> MutexGuard<'_, HashMap<Uuid, broadcast::Sender<Change>>> {
        self.senders.lock().unwrap_or_else(PoisonError::into_inner)
    }
}

impl Subscription<'_> {
    /// A receiver that lagged may have missed a revocation, so it gets `Change::Access`.
    pub async fn receive_change(&mut self) -> Change {
        self.receiver.recv().await.unwrap_or(Change::Access)
    }
}

impl Drop for Subscription<'_> {
    fn drop(&mut self) {
        let mut senders = self.hub.lock_senders();
        // Detaches the receiver under the lock, so that concurrent drops see each other.
        self.receiver = broadcast::channel(1).1;
        if senders.get(&self.group_id).is_some_and(|sender| sender.receiver_count() == 0) {
            senders.remove(&self.group_id);
        }
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn the_last_subscription_removes_its_group() {
        let hub = EventHub::default();
        let group_id = Uuid::new_v4();
        let (first, second) = (hub.subscribe(group_id), hub.subscribe(group_id));

        drop(first);
        assert_eq!(hub.lock_senders().len(), 1);
        drop(second);
        assert_eq!(hub.lock_senders().len(), 0);
    }

    #[tokio::test]
    async fn a_lagging_subscription_is_authorized_again() {
        let hub = EventHub::default();
        let group_id = Uuid::new_v4();
        let mut subscription = hub.subscribe(group_id);

        for _ in 0..=CHANNEL_CAPACITY {
            hub.send_to_group(group_id, Change::Content);
        }

        assert_eq!(subscription.receive_change().await, Change::Access);
    }
}
